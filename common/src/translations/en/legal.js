// These texts describe what the code does, so change them with it. A blank line starts a paragraph.
export default {
  contact: {
    title: 'Contact',
    body: '“We” is the operator of {{host}}. Send questions, requests and complaints to:'
  },
  privacy: {
    title: 'Privacy',
    summary: 'No ads and no tracking. Only an album’s members can play its recordings.',
    sections: {
      storedData: {
        title: 'What we store',
        body: `Your account: your email address, name, photo, language and settings. If you sign
          in with Apple or Google, also the identifier they give us and, for Apple, a token that
          lets us end that connection.

          Your work: albums, covers, tracks, comments and takes, each take as you uploaded it and as
          a copy for streaming, with its date and your time zone. Also which takes you have opened,
          and the last one you played in each album.

          Your plan: the store’s purchase identifiers and any seats. We never see payment details.

          Your devices: sign-in sessions and, if you allow notifications, a push token. Our logs
          record the time and IP address of each request.

          We use all of this only to run and protect Takesheet, and we sell none of it.`
      },
      audience: {
        title: 'Who sees it',
        body: `An album’s members see its takes and comments, and one another’s names and photos,
          but never email addresses. They can export its audio. They also see the last take you
          played there, unless you turn that off in Settings.

          Anyone with an invite link sees the album’s title, cover, totals and members’ names, and
          can join it, for {{inviteHours}} hours. Any member can revoke the links sooner.

          A teacher whose seat you use sees your name and photo, and the takes in albums that you
          share with them.

          Recordings are not end-to-end encrypted, so we have technical access to them. When you
          report an album, we receive your report with your name and email address.`
      },
      otherCompanies: {
        title: 'Other companies',
        body: `Our mail provider delivers sign-in emails and reports. Apple and Google handle their
          own sign-in and purchases, and deliver notifications, which can contain names, titles and
          the start of a comment. A purchase carries your account’s identifier to the store.

          The app has no analytics or advertising code, and these pages set no cookies.`
      },
      device: {
        title: 'On your phone',
        body: `The microphone is used only while you record, and nothing is uploaded until you keep
          the take. The app reads only the files and photos that you choose or share with it.

          Your library and the takes you play are stored on the phone for offline use, and titles
          appear in its search and widgets. Signing out clears them, but keeps unsent takes and
          edits for your next sign-in.`
      },
      retention: {
        title: 'How long we keep it',
        body: `Deleted albums, tracks and takes can be restored for {{retentionDays}} days and are
          then erased. You can erase your own takes sooner. A sign-in link lasts
          {{signInCodeMinutes}} minutes. The rest stays until you delete it or your account.
          Backups and logs can hold erased data until they are replaced.`
      },
      choices: {
        title: 'Your choices',
        body: `In the app you can change your name and photo, export the original of every take
          you uploaded, turn off notifications and delete your account. To get a copy of your data
          or to object to its use, write to us. You can also complain to your data protection
          authority.`
      }
    }
  },
  terms: {
    title: 'Terms',
    summary: 'By signing in to Takesheet you accept these terms.',
    sections: {
      ownership: {
        title: 'Your music stays yours',
        body: `You keep every right to what you upload. You allow us to store it, convert it,
          analyse its waveform and beat, and deliver it to the album’s members, and nothing else.

          Every member of an album can listen, comment, export audio, invite others, and rename or
          delete its tracks and takes. Share albums with people you trust.`
      },
      conduct: {
        title: 'What isn’t allowed',
        body: `Upload only what you have the right to share, and record people only with their
          consent. We don’t tolerate unlawful, hateful or abusive content, harassment, or attempts
          to reach other people’s albums or disrupt the service.

          You can report an album or leave it, and its creator can remove a member. We can delete an
          account that breaks these terms, together with its takes.`
      },
      plans: {
        title: 'Plans',
        body: `The free plan stores {{freeMinutes}} minutes of your own uploads. Pro or a teacher’s
          seat stores {{paidHours}} hours. Adding members is always free.

          If a plan ends and leaves you over the limit, uploads and playback pause until you free
          space or upgrade. Nothing is deleted, and you can still export your takes.`
      },
      payment: {
        title: 'Payment',
        body: `Pro and seats are subscriptions sold by the App Store or Google Play, at the price
          and for the period shown before you buy. They renew automatically until you cancel them
          in the store, which also handles refunds.

          A seat lasts until the teacher frees it or their subscription no longer covers it.`
      },
      availability: {
        title: 'Availability',
        body: `We can’t promise that the service is always available or free of faults, so export
          the recordings that you can’t replace. You can delete your account at any time. Nothing
          here limits the rights that the law gives you as a consumer.`
      }
    }
  },
  deleteAccount: {
    title: 'Delete account',
    summary: 'Deleting your Takesheet account can’t be undone. Export the takes you want first.',
    sections: {
      inApp: {
        title: 'In the app',
        body: 'Open Settings, choose Delete account and confirm. It takes effect at once.'
      },
      withoutApp: {
        title: 'Without the app',
        body: `Write to the address below from the email address of your account, and ask us to
          delete it.`
      },
      erasedData: {
        title: 'What is erased',
        body: `Every take you uploaded, in every album, with the comments on it. Your email address,
          name, photo, settings, sessions, push tokens, listening history, purchase records and
          seats. Albums in which you are the only member; one that holds a former member’s takes is
          erased after {{retentionDays}} days.`
      },
      remainingData: {
        title: 'What remains',
        body: `Shared albums and their tracks stay with the other members. Your comments on their
          takes stay without your name. We can’t recall audio that a member has exported, and
          backups and logs can hold erased data until they are replaced.

          Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google
          Play.`
      }
    }
  }
}
