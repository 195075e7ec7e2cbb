import { type PropsWithChildren, type ReactElement, useState } from 'react';

export function PanelDrawer({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <button
        type="button"
        className="panel-handle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? 'Hide controls' : 'Show controls'}
      </button>
      <div className="panel-drawer" hidden={!isOpen}>
        {children}
      </div>
    </>
  );
}
