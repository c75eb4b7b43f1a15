import {useReducer} from 'react';

const CHOICES = [
  {name: 'purchaseOutcome', label: 'Purchase', values: ['purchased', 'cancelled', 'pending', 'failed']},
  {name: 'billingDelayMs', label: 'Store delay (ms)', values: [0, 1500, 10000]},
  {name: 'launchOutcome', label: 'Next launch', values: ['opened', 'stalled', 'failed']},
  {name: 'languageTag', label: 'Locale', values: ['en-GB', 'en-US', 'de-DE']},
];

const CHECKBOXES = [
  {name: 'isOffline', label: 'Offline'},
  {name: 'isStorageFull', label: 'Storage full'},
  {name: 'isPermissionDenied', label: 'Photo permission denied'},
  {name: 'isPdfStalled', label: 'PDF creation stalls'},
  {name: 'isLoadingStalled', label: 'Loading tracings and progress stalls'},
  {name: 'hasMailAccount', label: 'Mail account'},
];

/** The switches of the fake device, folded into a tab at the window's edge. */
export function ControlPanel({preview}) {
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);

  function setSwitch(name, value) {
    preview.setSwitches({[name]: value});
    rerender();
  }

  return (
    <details style={styles.panel}>
      <summary style={styles.tab}>Preview</summary>
      <div style={styles.content}>
        {CHOICES.map(({name, label, values}) => (
          <label key={name} style={styles.row}>
            {label}
            <select
              value={preview.switches[name]}
              onChange={({target}) => setSwitch(name, values[target.selectedIndex])}>
              {values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        {CHECKBOXES.map(({name, label}) => (
          <label key={name} style={styles.row}>
            {label}
            <input
              type="checkbox"
              checked={preview.switches[name]}
              onChange={({target}) => setSwitch(name, target.checked)}
            />
          </label>
        ))}
        <button onClick={preview.completePendingPurchase}>Complete pending purchase</button>
        <button onClick={preview.revokePurchase}>Revoke purchase</button>
        <button onClick={() => preview.loadScenario()}>Erase all data</button>
      </div>
    </details>
  );
}

const styles = {
  panel: {
    position: 'fixed',
    left: 0,
    top: 'clamp(0px, 100% - 330px, 35%)',
    display: 'flex',
    borderRadius: '0 6px 6px 0',
    background: '#2b2b2b',
    color: 'white',
    font: '12px system-ui',
  },
  tab: {padding: '8px 0', listStyle: 'none', writingMode: 'vertical-rl', cursor: 'pointer'},
  content: {display: 'grid', gap: 8, padding: 12},
  row: {display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 12},
};
