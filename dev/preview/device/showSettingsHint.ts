/** Stands in for the system settings, by pointing to their section of the panel. */
export function showSettingsHint(): void {
  document.getElementById('settings-hint')?.showPopover();
}
