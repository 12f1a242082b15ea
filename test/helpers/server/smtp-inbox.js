import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { parseLink } from '@takesheet/common/links.js'

/** Starts a loopback SMTP server. Setting `isRefusing` makes it refuse connections. */
export async function startSmtpInbox () {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (session, callback) => callback(inbox.isRefusing ? new Error('unavailable') : null),
    async onData (stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream)
      const recipients = session.envelope.rcptTo.map(recipient => recipient.address)
      inbox.messages.push({ recipients, subject, text, html })
      callback()
    }
  })
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening')

  const inbox = {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages: [],
    isRefusing: false,
    findLastMessage: email => inbox.messages.findLast(({ recipients }) => recipients[0] === email),
    getSignInCode: email => parseLink(inbox.findLastMessage(email).text).id,
    stopInbox: () => new Promise(resolve => smtpServer.close(resolve))
  }
  return inbox
}
