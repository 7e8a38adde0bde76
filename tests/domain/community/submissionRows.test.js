import { buildSubmissionRows, canEditSubmission, formatLastChange } from '../../../app/domain/community/submissionRows'
import { buildOutboxItem, buildSubmission, buildValues } from '../../support/communityFactories'

test('lists the most recently changed row first', () => {
  const submissions = [
    buildSubmission({ id: 'older' }),
    buildSubmission({ id: 'newer', updatedAt: '2027-01-07T12:00:00Z' }),
  ]

  const rows = buildSubmissionRows([buildOutboxItem({ id: 'queued' })], submissions)

  expect(rows).toMatchObject([{ id: 'newer' }, { id: 'queued' }, { id: 'older' }])
})

test('lists a queued recipe once when its upload arrived without a response', () => {
  expect(buildSubmissionRows([buildOutboxItem()], [buildSubmission()])).toMatchObject([{ status: 'queued' }])
})

test('lists both versions when a recipe was edited after its upload arrived', () => {
  const rows = buildSubmissionRows([buildOutboxItem({ status: 'draft' })], [buildSubmission()])

  expect(rows).toMatchObject([{ status: 'draft' }, { status: 'pending' }])
})

test('keeps the reason on a draft that edits a rejected recipe', () => {
  const draft = buildOutboxItem({ status: 'draft', revision: 1 })

  const rows = buildSubmissionRows([draft], [buildSubmission({ status: 'rejected', rejectReason: 'Blurry photo' })])

  expect(rows).toMatchObject([{ status: 'draft', reason: 'Blurry photo' }])
})

test('hides a withdrawn recipe and its submission', () => {
  expect(buildSubmissionRows([buildOutboxItem({ status: 'withdrawn' })], [buildSubmission()])).toEqual([])
})

test('gives a draft without a name a title', () => {
  const draft = buildOutboxItem({ status: 'draft', values: buildValues({ name: ' ' }) })

  expect(buildSubmissionRows([draft], [])).toMatchObject([{ name: 'Untitled recipe' }])
})

test.each([
  ['draft', true],
  ['queued', true],
  ['rejected', true],
  ['pending', false],
  ['approved', false],
])('for a %s row, canEditSubmission is %s', (status, expected) => {
  expect(canEditSubmission({ status })).toBe(expected)
})

test.each([
  ['queued', '2027-01-09T00:05:00', 'Saved today'],
  ['pending', '2027-01-08T23:55:00', 'Sent yesterday'],
  ['approved', '2027-01-02T12:00:00', 'Published Jan 2'],
  ['rejected', '2026-12-30T12:00:00', 'Reviewed Dec 30, 2026'],
])('describes a %s row changed at local time %s as "%s"', (status, updatedAt, expectedText) => {
  expect(formatLastChange({ status, updatedAt }, '2027-01-09')).toBe(expectedText)
})
