import { act, screen } from '@testing-library/react-native'
import { enterText, pressButton } from '../support/actions'
import { buildOutboxItem, buildValues, MORGAN, SAM, SUBMISSION_ID } from '../support/communityFactories'
import { createSignedInServices, signInAs } from '../support/communityServices'
import { renderApp } from '../support/renderApp'

jest.useFakeTimers()

async function renderDraft(overrides, routeName = 'Contribute') {
  const outbox = [buildOutboxItem({ status: 'draft', ...overrides })]
  const services = await createSignedInServices({ stored: { outbox }, isOnline: false })
  services.adapters.photoPicker.recoverPhoto.mockResolvedValue({ uri: 'file:///cache/pending.jpg' })
  return renderApp(routeName, { services, params: { submissionId: SUBMISSION_ID } })
}

function waitForAutosave() {
  return act(() => jest.advanceTimersByTimeAsync(500))
}

describe('saving', () => {
  test.each([
    ['after a pause in typing', waitForAutosave],
    ['when the app goes to the background', ({ adapters }) => act(async () => adapters.appState.setActive(false))],
  ])('stores the draft %s', async (_, triggerSave) => {
    const services = await renderDraft()

    await enterText('Recipe name', 'Monday Pot Roast')
    await triggerSave(services)

    expect(await services.drafts.readItems()).toMatchObject([{ values: { name: 'Monday Pot Roast' } }])
  })

  test('leaves a queued recipe queued when it is only opened', async () => {
    const { drafts } = await renderDraft({ status: 'queued' })

    await waitForAutosave()

    expect(await drafts.readItems()).toEqual([buildOutboxItem()])
  })

  test('leaves a queued recipe queued when its photo picker is canceled', async () => {
    const { adapters, drafts } = await renderDraft({ status: 'queued' })
    adapters.photoPicker.pickPhoto.mockResolvedValue({})

    await pressButton('Change photo')
    await pressButton('Choose from gallery')
    await waitForAutosave()

    expect(await drafts.readItems()).toMatchObject([{ status: 'queued', values: buildValues() }])
  })

  test('keeps a recipe queued when it is submitted right after an edit', async () => {
    await renderDraft()

    await enterText('Recipe name', 'Monday Pot Roast')
    await pressButton('Submit recipe')
    await waitForAutosave()

    expect(screen.getByRole('button', { name: /^Monday Pot Roast/ })).toHaveTextContent(/Queued/)
  })

  test('asks before leaving a draft that could not be saved', async () => {
    const { adapters } = await renderDraft({}, 'MySubmissions')
    await pressButton(/^Sunday Pot Roast/)
    adapters.storage.setItem.mockRejectedValue(new Error('disk is full'))
    await enterText('Recipe name', 'Monday Pot Roast')
    await waitForAutosave()

    await pressButton('Close')

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen()
  })

  test.each([
    ['its author', SAM, 'Monday Pot Roast'],
    ['another account', MORGAN, ''],
  ])('reopens the form after an expired session for %s', async (_, profile, expectedName) => {
    const services = await renderDraft()
    await enterText('Recipe name', 'Monday Pot Roast')
    await act(async () => services.session.handleRefusedToken('token-Sam'))

    await act(() => signInAs(services, profile))

    expect(screen.getByLabelText('Recipe name')).toHaveDisplayValue(expectedName)
  })
})

describe('rows', () => {
  test('stores steps in their new order', async () => {
    const { drafts } = await renderDraft({ values: buildValues({ steps: [{ text: 'Serve.' }, { text: 'Braise.' }] }) })

    await pressButton('Move step 2 up')
    await waitForAutosave()

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Braise.')
    expect(await drafts.readItems()).toMatchObject([{ values: { steps: [{ text: 'Braise.' }, { text: 'Serve.' }] } }])
  })

  test('stores the remaining ingredients after a removal', async () => {
    const onion = { name: 'Onion', quantity: '2', unit: null }
    const { drafts } = await renderDraft({
      values: buildValues({ ingredients: [{ name: 'Flour', quantity: '1', unit: 'cup' }, onion] }),
    })

    await pressButton('Remove ingredient 1')
    await waitForAutosave()

    expect(await drafts.readItems()).toMatchObject([{ values: { ingredients: [onion] } }])
  })

  test.each([
    ['Step 1', 'Remove step 1'],
    ['Ingredient 1 name', 'Remove ingredient 1'],
  ])('restores the text of "%s" when its removal is undone', async (fieldLabel, buttonName) => {
    await renderDraft({ values: buildValues({ steps: [{ text: 'Braise.' }, { text: 'Serve.' }] }) })
    await enterText(fieldLabel, 'Edited text')
    await pressButton(buttonName)

    await pressButton('Undo')

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Edited text')
  })

  test('offers no Undo for a blank row', async () => {
    await renderDraft({ values: buildValues({ steps: [{ text: '' }] }) })

    await pressButton('Remove step 1')

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen()
  })

  test('completes an ingredient name from a suggestion', async () => {
    await renderDraft()

    await enterText('Ingredient 1 name', 'tomato pa')
    await pressButton('Add tomato paste')

    expect(screen.getByLabelText('Ingredient 1 name')).toHaveDisplayValue('Tomato paste')
  })

  test('removes the error of an empty list once a step is written', async () => {
    await renderDraft({ values: buildValues({ steps: [{ text: '' }] }) })
    await pressButton('Submit recipe')
    const error = screen.getByText('Add at least one step.')

    await enterText('Step 1', 'Braise for 3 hours.')

    expect(error).not.toBeOnTheScreen()
  })

  test('shows a message of the server on its field until that field is edited', async () => {
    await renderDraft({
      refusal: { message: 'Check the details.', fieldErrors: { 'ingredients.0.name': 'Type it again.' } },
    })
    const error = screen.getByText('Type it again.')

    await enterText('Ingredient 1 name', 'Brisket')

    expect(error).not.toBeOnTheScreen()
  })
})

describe('photo', () => {
  test('explains a denied camera and opens the settings', async () => {
    const { adapters } = await renderDraft()
    adapters.photoPicker.pickPhoto.mockResolvedValue({ errorCode: 'denied' })

    await pressButton('Change photo')
    await pressButton('Take a photo')
    await pressButton('Open phone settings')

    expect(screen.getByText(/isn’t allowed to use your camera/)).toBeOnTheScreen()
    expect(adapters.photoPicker.openSettings).toHaveBeenCalled()
  })

  test('says so when a photo cannot be decoded', async () => {
    const { adapters } = await renderDraft()
    adapters.photoEncoder.encodeJpeg.mockRejectedValue(new Error('could not load the image'))

    await pressButton('Change photo')
    await pressButton('Choose from gallery')

    expect(screen.getByText('That photo couldn’t be used. Try another one.')).toBeOnTheScreen()
  })

  test.each([
    [true, 'Change photo'],
    [false, 'Add a photo'],
  ])('with a photo left pending by Android and isPickingPhoto %s, shows "%s"', async (isPickingPhoto, name) => {
    await renderDraft({ values: buildValues({ photo: null, isPickingPhoto }) })

    await waitForAutosave()

    expect(screen.getByRole('button', { name })).toBeEnabled()
  })
})
