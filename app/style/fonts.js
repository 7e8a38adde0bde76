export const title = 'EBGaramond_500Medium'
export const regular = 'AtkinsonHyperlegible_400Regular'
export const bold = 'AtkinsonHyperlegible_700Bold'
