import { useCallback, useRef, useState } from 'react'

// Leaves the label or section title above a field in view.
const SCROLL_MARGIN = 72

/** Scrolls a form to one of its fields. registerAnchor is the value of FieldAnchorContext. */
export function useFieldAnchors() {
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)
  const [viewsByPath] = useState(() => new Map())

  const registerAnchor = useCallback(
    path => view => {
      viewsByPath.set(path, view)
    },
    [viewsByPath],
  )

  const scrollToAnchor = useCallback(
    path =>
      // On the next frame, when the error messages above the field have been laid out.
      requestAnimationFrame(() =>
        viewsByPath.get(path)?.measureLayout(contentRef.current, (_, top) => {
          scrollViewRef.current.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) })
        }),
      ),
    [viewsByPath],
  )

  return { scrollViewRef, contentRef, registerAnchor, scrollToAnchor }
}
