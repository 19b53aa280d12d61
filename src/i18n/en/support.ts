export const support = {
  standardTitle: "We're here to help",
  standardDetail: 'We reply by email. No account needed.',
  priorityTitle: 'Priority support',
  priorityDetail: 'With Premium, your message is answered first.',
  replyAddress: 'Your email',
  replyAddressPlaceholder: 'name@example.com',
  invalidReplyAddress: 'Enter one email address, such as name@example.com.',
  message: 'Message',
  messagePlaceholder: 'What happened, or what would you like to know?',
  emptyMessage: 'Write a message first.',
  messageTooLong: 'Shorten your message to {{maxLength}} characters. It has {{length}}.',
  privacyNote:
    'Your address is used only to reply. None of your steps, meals or weight is attached.',
  send: 'Send message',
  sendFailed:
    "Couldn't send your message. It's still here, so check your connection and try again.",
  rateLimited: "You've sent several messages recently. This one is still here, so try again later.",
  sentTitle: 'Message sent',
  sentMessage: "Thank you. We'll reply to {{replyAddress}}.",
} as const;
