import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';

interface PrintPageContent {
  payload: string;
  title: string;
  lines: string[];
}

export async function createPrintPage({
  payload,
  title,
  lines,
}: PrintPageContent): Promise<string> {
  const qrSvg = await renderQrCode(payload, { type: 'svg' });
  const paragraphs = lines.map(line => `<p>${escapeHtml(line)}</p>`).join('');
  return `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>
      main { width: 9cm; margin: 2cm auto; padding: 1cm; border: 1px dashed gray; border-radius: 0.6cm; }
      h1, p { margin: 0.2cm 0; font-family: sans-serif; text-align: center; overflow-wrap: break-word; }
      svg { display: block; width: 9cm; height: 9cm; }
    </style>
  </head>
  <body>
    <main><h1>${escapeHtml(title)}</h1>${qrSvg}${paragraphs}</main>
  </body>
</html>`;
}
