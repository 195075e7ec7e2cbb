import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  description?: ReactNode;
  children?: ReactNode;
}

export function PanelSection({
  title,
  description,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {description ? <p>{description}</p> : null}
      {children}
    </section>
  );
}
