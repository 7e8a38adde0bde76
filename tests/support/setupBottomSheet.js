// The real sheet renders in tests. Its backdrop and scroll view need native views, so the library's mocks replace them.
jest.mock('@gorhom/bottom-sheet', () => {
  const { BottomSheetBackdrop, BottomSheetScrollView } = require('@gorhom/bottom-sheet/mock')
  return { ...jest.requireActual('@gorhom/bottom-sheet'), BottomSheetBackdrop, BottomSheetScrollView }
})
