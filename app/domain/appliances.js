const APPLIANCE_TYPE_TITLES = {
  pan: 'Pans',
  pot: 'Pots',
  oven: 'Ovens',
  cooker: 'Cookers',
  other: 'Other equipment',
}

/** @returns {{ title: string, appliances: object[] }[]} One group for each type that has an appliance. */
export function groupAppliancesByType(appliances) {
  return Object.entries(APPLIANCE_TYPE_TITLES)
    .map(([type, title]) => ({ title, appliances: appliances.filter(appliance => appliance.type === type) }))
    .filter(group => group.appliances.length > 0)
}

export function findRecipesWithAppliance(applianceId, recipes) {
  return recipes.filter(recipe => recipe.applianceIds.includes(applianceId))
}
