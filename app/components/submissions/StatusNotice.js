import { Notice } from '../core/Notice'

const NOTICES_BY_STATUS = {
  pending: { icon: 'clock-outline', message: 'Waiting for review. Only you and the moderators can see this.' },
  approved: {
    tone: 'success',
    icon: 'check-circle-outline',
    message: 'Published. Everyone can see this in Community.',
  },
  rejected: { tone: 'error', message: 'A moderator sent this back. See why in My Submissions.' },
}

export function StatusNotice({ status }) {
  const { message, ...noticeProps } = NOTICES_BY_STATUS[status]
  return <Notice {...noticeProps}>{message}</Notice>
}
