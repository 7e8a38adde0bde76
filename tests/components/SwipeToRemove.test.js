import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { SwipeToRemove } from '../../app/components/shopping/SwipeToRemove'

function fireSwipeableEvent(eventName) {
  return fireEventAsync(screen.UNSAFE_getByType(ReanimatedSwipeable), eventName)
}

beforeEach(() => jest.useFakeTimers())

test('removes the swiped item when the animation ends', async () => {
  const removeItem = jest.fn().mockResolvedValue(true)
  await renderAsync(<SwipeToRemove itemId='foil' onRemove={removeItem} />)

  await fireSwipeableEvent('swipeableWillOpen')
  await fireSwipeableEvent('swipeableOpen')

  expect(removeItem).toHaveBeenCalledTimes(1)
})

test('keeps the item for which the row was recycled during the animation', async () => {
  const removeNextItem = jest.fn()
  await renderAsync(<SwipeToRemove itemId='foil' onRemove={jest.fn()} />)

  await fireSwipeableEvent('swipeableWillOpen')
  await screen.rerenderAsync(<SwipeToRemove itemId='soap' onRemove={removeNextItem} />)
  await fireSwipeableEvent('swipeableOpen')

  expect(removeNextItem).not.toHaveBeenCalled()
})
