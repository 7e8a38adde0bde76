import { onlineManager } from '@tanstack/react-query'
import { dropBlankRows } from '../../domain/community/formValues'
import { createBlankDraft } from '../../domain/community/outboxItems'
import { getRetryDelay } from '../../domain/community/retrySchedule'
import { createObservable } from '../createObservable'

/**
 * @typedef {object} OutboxActivity
 * @property {string} [sendingId] The item whose request is in progress.
 * @property {number} [progress] Of that request, from 0 to 1.
 * @property {number} [retryAtMs] When the next attempt follows a failed one.
 */

/**
 * Decides when the signed-in account's items are sent. Attempts run one at a time.
 *
 * @param {{ sendItem: ReturnType<typeof import('./createItemSender').createItemSender> }} dependencies
 */
export function createOutbox({ drafts, session, sendItem }) {
  const activity = createObservable({})
  const lockedIds = new Set()
  let abortController = new AbortController()
  let lastAttempt = Promise.resolve()
  let retryTimeoutId

  async function readSendableItems() {
    const isSendable = item => item.authorId === session.getUserId() && item.status !== 'draft'
    return (await drafts.readItems()).filter(item => isSendable(item) && !lockedIds.has(item.id))
  }

  /** @returns {Promise<boolean>} false when an item needs a retry. A failed item does not block the others. */
  async function sendItems(signal) {
    let isComplete = true
    for (const { id } of await readSendableItems()) {
      // Read again, because the user can change an item while an earlier one is sent.
      const item = (await readSendableItems()).find(candidate => candidate.id === id)
      if (item && !signal.aborted) {
        const onProgress = progress => activity.setValue({ sendingId: id, progress })
        onProgress(0)
        const [{ status }] = await Promise.allSettled([sendItem(item, { signal, onProgress })])
        isComplete &&= status === 'fulfilled'
      }
    }
    return isComplete
  }

  function scheduleRetry(failureCount) {
    const delayMs = getRetryDelay(failureCount)
    retryTimeoutId = setTimeout(() => enqueueAttempt(failureCount), delayMs)
    activity.setValue({ retryAtMs: Date.now() + delayMs })
  }

  async function runAttempt(failureCount, signal) {
    clearTimeout(retryTimeoutId)
    const needsRetry = onlineManager.isOnline() && !(await sendItems(signal).catch(() => false))
    if (needsRetry && !signal.aborted) {
      scheduleRetry(failureCount + 1)
    } else {
      activity.setValue({})
    }
  }

  function enqueueAttempt(failureCount) {
    const { signal } = abortController
    lastAttempt = lastAttempt.then(() => runAttempt(failureCount, signal))
    return lastAttempt
  }

  /** Restarts the retry schedule. Never rejects. */
  const sendNow = () => enqueueAttempt(0)

  return {
    getActivity: activity.getValue,
    subscribe: activity.subscribe,
    sendNow,

    /** Aborts the request in progress and the scheduled retry. Every item stays stored. */
    cancelAttempts() {
      clearTimeout(retryTimeoutId)
      abortController.abort()
      abortController = new AbortController()
    },

    /** Resolves once item is stored as queued; its upload follows. */
    async submitItem(item) {
      await drafts.saveItem({ ...item, status: 'queued', values: dropBlankRows(item.values), refusal: null })
      lockedIds.delete(item.id)
      sendNow()
    },

    /** Deletes a queued item's content at once, and its submission, if the upload arrived, when the server is reachable. */
    async withdrawItem(id) {
      await drafts.saveItem({ ...createBlankDraft(id, session.getUserId()), status: 'withdrawn' })
      sendNow()
    },

    /** Keeps an item from being sent while it is open in the form. Returns the function that unlocks it. */
    lockItem(id) {
      lockedIds.add(id)
      return () => {
        if (lockedIds.delete(id)) {
          sendNow()
        }
      }
    },
  }
}
