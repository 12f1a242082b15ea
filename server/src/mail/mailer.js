import nodemailer from 'nodemailer'
import { SECOND_MS } from '@takesheet/common/time.js'
import { ApiError } from '../http/api-error.js'

// A request waits for its email, so this must be shorter than the app's request timeout.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS

export function createMailer (config, log) {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  })

  /** Resolves once the SMTP server has accepted `{ to, subject, text, html }`. */
  async function sendMail (message) {
    try {
      await transport.sendMail({ from: config.mailFrom, ...message })
    } catch (error) {
      // The error's message can quote the recipient's address, so only its codes are logged.
      const { code, command, responseCode } = error
      log.error({ code, command, responseCode }, 'SMTP delivery failed')
      throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message')
    }
  }

  return { sendMail }
}
