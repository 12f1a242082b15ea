import { buildAppLink } from '@takesheet/common/links.js'

import { chooseFiles } from '../services/file-import.js'
import { LAUNCH_TOKEN } from '../services/links.js'

const WIDGET_RECORD_URL = buildAppLink('record', null, { launchToken: LAUNCH_TOKEN })

export function IncomingContent ({ controls }) {
  async function handleShare () {
    const files = await chooseFiles({ multiple: true })
    if (files.length > 0) await controls.shareFiles(files)
  }

  return (
    <section>
      <h2>From outside the app</h2>
      <form className='controls' action={fields => controls.openLink(fields.get('url').trim())}>
        <input name='url' aria-label='Link' placeholder='Invite or seat link' required />
        <button>Open</button>
      </form>
      <div className='controls'>
        <button onClick={handleShare}>Share a file in</button>
        <button onClick={() => controls.openLink(WIDGET_RECORD_URL)}>Widget: record</button>
      </div>
    </section>
  )
}
