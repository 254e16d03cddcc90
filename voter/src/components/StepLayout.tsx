import type { ComponentChildren, VNode } from 'preact';
import { Brand } from './Brand';
import './StepLayout.css';

interface StepLayoutProps {
  name: 'start' | 'rating' | 'review' | 'receipt';
  header: ComponentChildren;
  children: ComponentChildren;
  footer?: ComponentChildren;
}

/** A gradient header above the content on a phone, and beside it on a wide screen. */
export function StepLayout({ name, header, children, footer }: StepLayoutProps): VNode {
  return (
    <main className={`step step-${name}`}>
      <div className="step-header gradient">
        <Brand />
        <div className="step-summary">{header}</div>
      </div>
      <div className="step-body">
        <div className="step-content">{children}</div>
        {footer && <div className="step-footer">{footer}</div>}
      </div>
    </main>
  );
}
