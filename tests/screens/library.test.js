import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '../support/actions'
import { bundledCatalog } from '../support/catalog'
import { buildRecipe } from '../support/factories'
import { renderApp } from '../support/renderApp'

test('an appliance lists only the recipes that use it', async () => {
  const recipes = [buildRecipe({ id: 'stir-fry', name: 'Quick Stir-Fry', applianceIds: ['wok'] }), buildRecipe()]
  await renderApp('Appliances', { catalog: { ...bundledCatalog, recipes } })

  await pressButton(/^Wok/)

  expect(screen.getByText('Quick Stir-Fry')).toBeOnTheScreen()
  expect(screen.queryByText('Seared Steak')).not.toBeOnTheScreen()
})

test('an ingredient names its allergens', async () => {
  await renderApp('IngredientDetail', { params: { ingredientId: 'soy-sauce' } })

  expect(screen.getByText('Usually contains gluten and soy. Check the label.')).toBeOnTheScreen()
})

test('an ingredient that no recipe uses says so', async () => {
  await renderApp('IngredientDetail', { params: { ingredientId: 'eggplant' } })

  expect(screen.getByText('No recipe in the cookbook uses this yet.')).toBeOnTheScreen()
})

test('a tab of Health Tips shows the tips of its area', async () => {
  const tips = [{ id: 'boards', area: 'household', title: 'Dry boards upright', body: 'They dry on both sides.' }]
  await renderApp('HealthTips', { catalog: { ...bundledCatalog, tips } })

  await pressControl('tab', 'Household')

  expect(await screen.findByText('Dry boards upright')).toBeOnTheScreen()
})

test('an article opens in the reader', async () => {
  const articles = [{ ...bundledCatalog.articles[0], title: 'On iron', body: '## Where to find it\n\nIn beef.' }]
  await renderApp('Articles', { catalog: { ...bundledCatalog, articles } })

  await pressButton(/On iron/)

  expect(screen.getByRole('heading', { name: 'Where to find it' })).toBeOnTheScreen()
})
