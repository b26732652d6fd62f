import './system-bars.css';

import { createRoot } from 'react-dom/client';

/** Draws a status bar and home indicator over the app, and reports them as safe-area insets. */
export function showSystemBars(): void {
  const container = document.body.appendChild(document.createElement('div'));
  document.body.classList.add('has-system-bars');
  container.className = 'system-bars';
  container.ariaHidden = 'true';
  createRoot(container).render(
    <>
      <span>9:41</span>
      <svg width="76" height="13" fill="currentColor">
        {[4, 6.5, 9, 11.5].map((height, index) => (
          <rect
            key={height}
            x={index * 5}
            y={12 - height}
            width="3.2"
            height={height}
            rx="1"
          />
        ))}
        <path d="m33.5 12.3-2.6-2.8a3.8 3.8 0 0 1 5.2 0z" />
        <rect x="51" y="2.5" width="19" height="8" rx="2" />
        <g fill="none" stroke="currentColor">
          <path
            strokeWidth="2"
            d="M26.2 4.6a10.6 10.6 0 0 1 14.6 0M29 7.5a6.6 6.6 0 0 1 9 0"
          />
          <rect x="49.5" y="1" width="22" height="11" rx="3.5" opacity="0.4" />
          <path d="M73.3 4.5v4" opacity="0.4" />
        </g>
      </svg>
    </>
  );
}
