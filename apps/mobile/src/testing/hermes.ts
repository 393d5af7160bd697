/** Takes away what Hermes lacks, so that code which relies on it fails in tests as on a phone. */
const MISSING: [object, string[]][] = [
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
];

for (const [holder, names] of MISSING) {
  for (const name of names) Reflect.deleteProperty(holder, name);
}
