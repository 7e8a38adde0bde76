import { screen, userEvent } from '@testing-library/react-native'
import { bookmarksCollection } from '../../app/store/collections/bookmarks'
import { pressButton } from '../support/actions'
import { buildCommunityRecipe } from '../support/factories'
import { renderApp } from '../support/renderApp'

const PHO_BOOKMARK = { recipeId: 'beef-pho', createdAt: '2020-01-08T18:00:00.000Z' }
const BORSCHT_BOOKMARK = { recipeId: 'borscht', createdAt: '2020-01-02T18:00:00.000Z' }

test('shows the empty state after the last bookmark is removed', async () => {
  await renderApp('Bookmarks', { stored: { bookmarks: [PHO_BOOKMARK] } })

  await pressButton('Remove bookmark')

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen()
})

test('Undo restores a bookmark at its position', async () => {
  const { collections } = await renderApp('Bookmarks', { stored: { bookmarks: [PHO_BOOKMARK, BORSCHT_BOOKMARK] } })
  await userEvent.press(screen.getByHintText('Borscht'))

  await pressButton('Undo')

  expect(await collections.read(bookmarksCollection)).toEqual([PHO_BOOKMARK, BORSCHT_BOOKMARK])
})

test('skips a bookmark whose recipe left the catalog', async () => {
  await renderApp('Bookmarks', { stored: { bookmarks: [{ ...PHO_BOOKMARK, recipeId: 'removed' }, BORSCHT_BOOKMARK] } })

  expect(screen.getAllByRole('button', { name: 'Remove bookmark' })).toHaveLength(1)
})

test('lists a newly bookmarked community recipe first after an offline restart', async () => {
  const params = { recipe: buildCommunityRecipe({ name: 'Backyard Steak' }), servings: 4 }
  const { adapters } = await renderApp('RecipeDetail', { params, stored: { bookmarks: [BORSCHT_BOOKMARK] } })
  await pressButton('Add bookmark')
  await screen.unmountAsync()
  adapters.network.setOnline(false)

  await renderApp('Bookmarks', { adapters })

  expect(screen.getAllByText(/^(Backyard Steak|Borscht)$/)[0]).toHaveTextContent('Backyard Steak')
})
