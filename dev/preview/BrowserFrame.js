import { useEffect } from 'react';
import { suppressClicksAfterDrag } from './suppressClicksAfterDrag';

const MAX_PHONE_WIDTH = 500;

const FRAME_STYLE = {
  width: 390,
  height: 'min(844px, 96vh)',
  margin: 'auto',
  border: 'none',
  borderRadius: 28,
  boxShadow: '0 12px 48px rgba(0, 0, 0, 0.25)',
};

// A multiline input on a phone grows with its text, and a phone's scrollbars take no width.
const PHONE_CSS = 'textarea { field-sizing: content } * { scrollbar-width: none }';

/** In a wide window, loads the app in a phone-sized iframe, so that it measures a phone's screen. */
export function BrowserFrame({ children }) {
  useEffect(() => suppressClicksAfterDrag(), []);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    return (
      <iframe title="Focus Buddy Do" src={`/?framed${window.location.hash}`} style={FRAME_STYLE} />
    );
  }
  return (
    <>
      <style>{PHONE_CSS}</style>
      {children}
    </>
  );
}
