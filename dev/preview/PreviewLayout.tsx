import { type ReactElement, type ReactNode, useEffect } from 'react';
import { createPortal } from 'react-dom';

import { emulateFontScale } from './fontScale';
import { PanelDrawer } from './panel/PanelDrawer';
import { PanelSection } from './panel/PanelSection';

interface PreviewLayoutProps {
  /** The app. */
  children: ReactNode;
  /** The control panel's sections. */
  panel: ReactNode;
}

export function PreviewLayout({
  children,
  panel,
}: PreviewLayoutProps): ReactElement {
  // The container exists only when index.html has put the app in the phone frame.
  const panelContainer =
    window.parent.document.getElementById('panel-container');

  useEffect(() => {
    const fontScale = Number(
      new URLSearchParams(window.location.search).get('fontScale'),
    );
    return fontScale > 0 ? emulateFontScale(fontScale) : undefined;
  }, []);

  const controls = (
    <aside className="panel" aria-label="Preview controls">
      <h1>Preview controls</h1>
      <p>These stand in for the phone’s hardware and system.</p>
      <PanelSection title="Quick start">
        <ol>
          <li>Finish the tutorial, then add an alarm.</li>
          <li>
            Press <b>Ring next alarm</b> below. It plays sound.
          </li>
          <li>
            Start the task, then press <b>Jump ×10</b>.
          </li>
        </ol>
        <p>Purchases are free here. Sign-in codes appear in the terminal.</p>
      </PanelSection>
      {panel}
    </aside>
  );

  return (
    <>
      {children}
      {panelContainer
        ? createPortal(controls, panelContainer)
        : createPortal(<PanelDrawer>{controls}</PanelDrawer>, document.body)}
    </>
  );
}
