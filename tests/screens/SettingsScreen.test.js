import { act, screen } from '@testing-library/react-native'
import { settingsCollection } from '../../app/store/collections/settings'
import { pressButton, pressControl } from '../support/actions'
import { bundledCatalog } from '../support/catalog'
import { renderApp } from '../support/renderApp'

test('stores the chosen units', async () => {
  const { collections } = await renderApp('Settings')

  await pressControl('radio', /^US/)

  expect(await collections.read(settingsCollection)).toMatchObject({ units: 'us' })
})

test('shows the new catalog version after an update', async () => {
  const { apiMock } = await renderApp('Settings')
  apiMock.onGet('/catalog/version').reply(200, { catalogVersion: 99 })
  apiMock.onGet('/catalog').reply(200, { ...bundledCatalog, catalogVersion: 99 })

  await pressButton('Check for update')

  expect(await screen.findByText('Catalog version 99')).toBeOnTheScreen()
})

test('says when the catalog is current', async () => {
  await renderApp('Settings')

  await pressButton('Check for update')

  expect(await screen.findByText('Your cookbook is up to date.')).toBeOnTheScreen()
})

test('says that an update check needs a connection', async () => {
  const { adapters } = await renderApp('Settings')
  await act(async () => adapters.network.setOnline(false))

  await pressButton('Check for update')

  expect(await screen.findByText('You’re offline. Connect to check for new recipes.')).toBeOnTheScreen()
})
