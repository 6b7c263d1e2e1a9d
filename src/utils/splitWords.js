export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}
