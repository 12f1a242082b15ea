const LABEL_BY_OUTCOME = {
  purchased: 'Succeeds',
  pending: 'Awaits approval',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unavailable: 'Store unavailable'
}

export function StoreControls ({ outcome, onChange, onApprove }) {
  return (
    <section>
      <h2>Next purchase</h2>
      <div className='controls'>
        <select
          aria-label='Next purchase'
          value={outcome}
          onChange={event => onChange({ purchaseOutcome: event.target.value })}
        >
          {Object.entries(LABEL_BY_OUTCOME).map(([value, label]) => (
            <option key={value} value={value}>{label}</option>
          ))}
        </select>
        <button disabled={outcome !== 'pending'} onClick={onApprove}>Approve</button>
      </div>
    </section>
  )
}
