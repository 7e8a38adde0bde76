import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { API_URL } from './addresses'

const RECIPE = {
  servings: 4,
  timeMin: 50,
  courseTags: ['main'],
  tasteTags: ['savory'],
  methodTags: ['bake'],
  cookware: ['Baking sheet'],
  ingredients: [
    { name: 'Ground beef', quantity: 500, unit: 'g' },
    { name: 'Onion', quantity: 1, unit: 'whole' },
  ],
  steps: ['Brown the ground beef with the onion.', 'Fill the pastry and bake for 25 minutes.'],
}

async function callApi(method, path, { token, json, body = JSON.stringify(json) } = {}) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(json && { 'Content-Type': 'application/json' }),
  }
  const response = await fetch(API_URL + path, { method, headers, body })
  const text = await response.text()
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`)
  }
  return text && JSON.parse(text)
}

/** Tests share one server, so each uses its own addresses and recipe names. */
export function createUniqueName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 6)}`
}

export function createEmail() {
  return `cook-${randomUUID().slice(0, 6)}@example.com`
}

/** @returns {Promise<{ token: string, profile: object }>} */
export function createAccount({ displayName = 'Robin', role = 'user' } = {}) {
  return callApi('POST', '/dev/accounts', { json: { email: createEmail(), displayName, role } })
}

export async function fetchSignInCode(email) {
  return (await callApi('GET', `/dev/codes/${email}`)).code
}

export async function fetchSubmissions({ token }) {
  return (await callApi('GET', '/submissions/mine', { token })).items
}

export function revokeToken({ token }) {
  return callApi('POST', '/auth/signout', { token })
}

export async function createSubmission({ token }, recipe) {
  const body = new FormData()
  body.append('id', randomUUID())
  body.append('recipe', JSON.stringify({ ...RECIPE, ...recipe }))
  body.append('photo', new File([await readFile('e2e/fixtures/dish.jpg')], 'dish.jpg', { type: 'image/jpeg' }))
  return callApi('POST', '/submissions', { token, body })
}

/** Rejects submission when there is a reason, and otherwise approves it. */
export async function reviewSubmission({ id, revision }, reason) {
  const { token } = await createAccount({ role: 'moderator' })
  return callApi('POST', `/moderation/${id}/${reason ? 'reject' : 'approve'}`, { token, json: { revision, reason } })
}

/** Publishes recipe from a new account. */
export async function publishRecipe(recipe, displayName) {
  return reviewSubmission(await createSubmission(await createAccount({ displayName }), recipe))
}

export async function reportSubmission({ id }, reason) {
  const { token } = await createAccount()
  await callApi('POST', `/community/${id}/report`, { token, json: { reason } })
}
