import type { Page } from '@playwright/test';

import { buildEntitlement } from '../../support/builders';
import type { PreviewSetup } from './createStorageEntries';
import type { PreviewPage } from './PreviewPage';

export function selectPanelOption(
  preview: PreviewPage,
  fieldLabel: string,
  label: string,
) {
  return preview.operatePanel(panel =>
    panel.getByLabel(fieldLabel).selectOption({ label }),
  );
}

export function selectCameraSource(preview: PreviewPage, label: string) {
  return selectPanelOption(preview, 'Camera sees', label);
}

/** Opens the setup screen of a Pro user's new alarm. */
export async function openSetup(
  preview: PreviewPage,
  taskName: 'Photo' | 'Code',
  setup: PreviewSetup = {},
) {
  await preview.open({ entitlement: buildEntitlement(), ...setup });
  await preview.press('Add alarm');
  await preview.press(taskName, 'radio');
  await preview.press(/Reference photo|Your codes/);
}

export async function captureScene(preview: PreviewPage, label: string) {
  await selectCameraSource(preview, label);
  await preview.press('Capture');
}

/** Leaves the setup screen and saves the alarm. */
export async function saveAlarm(page: Page, preview: PreviewPage) {
  await preview.press('Done');
  await preview.press('Save');
  await page.getByText(/Next alarm in/).waitFor();
}

export async function startNextTask(preview: PreviewPage) {
  await preview.pressControl('Ring next alarm');
  await preview.press('Start');
}
