import type { Fields } from './client.ts';

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: #1b1f23; background: #f1f3f5 }
  .sample { padding: 10px 16px; text-align: center; font-size: 14px; color: #45392e; background: #fcefda }
  main { padding: 24px 16px }
  form { max-width: 420px; margin: auto; padding: 24px; border-radius: 15px; background: #fff; box-shadow: 0 1px 4px #0002 }
  h1 { margin: 0 0 8px; font-size: 22px; line-height: 1.25 }
  fieldset { margin: 16px 0; padding: 0; border: 0 }
  legend { padding: 0 0 4px; color: #49525a }
  label { display: flex; gap: 12px; align-items: center; min-height: 48px; padding: 6px 0; border-top: 1px solid #e4e8ec }
  input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: #1b1f23 }
  .answers { display: flex; flex-direction: row-reverse; gap: 12px }
  button { flex: 1; min-height: 48px; border: 1px solid #1b1f23; border-radius: 24px; font: inherit; font-weight: 600; color: inherit; background: #fff; cursor: pointer }
  button[name=approve] { color: #fff; background: #1b1f23 }
  button:active { opacity: .7 }`;

export const escaped = (text: unknown): string =>
  String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Plainly not the provider's own page: it carries none of its branding, and says what it is. */
export function consentPage(
  provider: string,
  scopes: { scope: string; meaning: string }[],
  query: Fields,
): string {
  const carried = Object.entries({ ...query, grant: '' }).map(
    ([name, value]) => `<input type="hidden" name="${escaped(name)}" value="${escaped(value)}">`,
  );
  const boxes = scopes.map(
    ({ scope, meaning }) =>
      `<label><input type="checkbox" name="grant" value="${scope}" checked>${meaning}</label>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${provider} (sample data)</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<header class="sample"><b>Sample data.</b> This page stands in for ${provider}. No real account is involved.</header>
<main>
  <form>
    <h1>Connect Cycling Terrain Analytics to ${provider}?</h1>
    ${carried.join('')}
    <fieldset><legend>The app will be able to:</legend>${boxes.join('')}</fieldset>
    <div class="answers">
      <button name="approve" value="1">Authorize</button>
      <button name="deny" value="1">Deny</button>
    </div>
  </form>
</main>
</html>`;
}
