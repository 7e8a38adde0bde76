/** @param {string} subject What could not be stored, such as "Your recipe". */
export function getSaveErrorMessage(subject, { userMessage = 'Check your phone’s free space and try again.' }) {
  return `${subject} wasn’t saved. ${userMessage}`
}
