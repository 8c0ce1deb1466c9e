// Opens a document in the browser's print view, from which it can be saved as a PDF.

export const REPEATS_HEADINGS = true;

export async function base64At(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

// Some browsers return from print() while their view still needs the frame, so it stays until the next.
let frame = null;

export async function sharePdf({ html, name }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: name,
    inert: true,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  const { contentWindow: view } = await new Promise((resolve) => {
    frame.onload = ({ target }) => resolve(target);
    document.body.append(frame);
  });
  await Promise.all([...view.document.fonts].map((font) => font.load()));

  // The saved file is named after the outer page.
  const { title } = document;
  document.title = name;
  try {
    view.print();
  } finally {
    document.title = title;
  }
}
