const MAX_PHONE_WIDTH = 600;

/** Loads this page again in an iframe, so that the app measures a phone-sized window. */
function renderPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = document.title;
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  renderPhoneFrame();
} else {
  const {renderApp} = await import('./renderApp');
  renderApp();
}

export {};
