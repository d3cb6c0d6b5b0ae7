import { FAILURE_LABELS } from '../failures';
import { createActions } from './actions';

// In a phone-sized window the app fills the page and the panel is hidden. A text area grows with
// its content, and the stroke in progress has a backing layer of its own, as they do on a phone.
const PANEL_CSS = `
  textarea { field-sizing: content; }
  [aria-label^='Drawing canvas'] { will-change: transform; }
  #dev-panel { display: none; }
  @media (min-width: 700px) {
    body { display: flex; justify-content: center; align-items: center; gap: 32px; }
    #root { flex: none; width: 390px; max-height: 844px; overflow: hidden; border-radius: 16px; box-shadow: 0 0 0 1px #8896; }
    #dev-panel { display: grid; gap: 10px; font: 14px system-ui; padding: 16px; border-radius: 16px; background: #fff; color: #14263b; }
  }`;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Adds the dev controls beside the app, and exposes them to browser tests as `window.tarnDev`. */
export function addBrowserPanel(controls) {
  const buttons = createActions(controls).map(({ label, run }) =>
    createElement('button', { onclick: run }, label),
  );
  const switches = Object.entries(FAILURE_LABELS).map(([name, label]) => {
    const onchange = (event) => controls.setFailure(name, event.target.checked);
    return createElement(
      'label',
      {},
      createElement('input', { type: 'checkbox', onchange }),
      label,
    );
  });
  document.head.append(createElement('style', {}, PANEL_CSS));
  document.body.append(createElement('aside', { id: 'dev-panel' }, ...buttons, ...switches));
  window.tarnDev = controls;
}
