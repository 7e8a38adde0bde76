import { renderAsync, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { AppProviders } from '../../app/AppProviders'
import { Button } from '../../app/components/core/Button'
import { Sheet } from '../../app/components/core/Sheet'
import { Text } from '../../app/components/core/Text'
import { useToast } from '../../app/context/ToastContext'
import { pressButton } from '../support/actions'
import { createTestServices } from '../support/services'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.restoreAllMocks())

async function renderInProviders(element) {
  const services = createTestServices()
  await renderAsync(<AppProviders services={services}>{element}</AppProviders>)
  return services
}

function FailingContent() {
  throw new Error('render failed')
}

function SaveButton() {
  const showToast = useToast()
  return <Button label='Save' onPress={() => showToast('Saved')} />
}

test('an error inside a sheet offers a retry instead of closing the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})

  await renderInProviders(
    <Sheet title='Options' onClose={jest.fn()}>
      <FailingContent />
    </Sheet>,
  )

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen()
})

test('a sheet that is unmounted before it has opened leaves the screen', async () => {
  const services = await renderInProviders(<Sheet title='Options' onClose={jest.fn()} />)
  await screen.findByText('Options')

  await screen.rerenderAsync(<AppProviders services={services} />)

  expect(screen.queryByText('Options')).not.toBeOnTheScreen()
})

test('a toast is announced to the screen reader', async () => {
  const { adapters } = await renderInProviders(<SaveButton />)

  await pressButton('Save')

  expect(adapters.screenReader.announce.mock.calls).toEqual([['Saved']])
})

test('text that shrinks to fit has no line height, which iOS cannot shrink', async () => {
  await renderAsync(<Text adjustsFontSizeToFit>Shopping</Text>)

  expect(StyleSheet.flatten(screen.getByText('Shopping').props.style).lineHeight).toBeUndefined()
})
