import type { PreviewPage } from './PreviewPage';

/** Clicks the panel's Jump button in quick succession and waits until every jump has played. */
export async function performJumps(preview: PreviewPage, jumpCount: number) {
  await preview.operatePanel(async panel => {
    await panel.getByLabel('Play motion at 20× speed').check();
    await panel
      .getByRole('button', { name: 'Jump', exact: true })
      .click({ clickCount: jumpCount });
    await panel.getByText('The phone is at rest.').waitFor();
  });
}
