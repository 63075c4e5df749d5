import { type ReactElement, useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 10_000;
const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 11.5];

interface PhoneStatusBarProps {
  width: number;
  height: number;
  isOnline: boolean;
}

function formatClock(): string {
  return new Date().toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
}

/** The glyphs mask a backdrop filter, so they are dark over a light screen and light over a dark one. */
export function PhoneStatusBar({ width, height, isOnline }: PhoneStatusBarProps): ReactElement {
  const [clockText, setClockText] = useState(formatClock);
  const isCompact = height < 30;
  const margin = isCompact ? 10 : 30;

  useEffect(() => {
    const timer = setInterval(() => setClockText(formatClock()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const baseline = height / 2 + (isCompact ? 5 : 7);
  const batteryLeft = width - margin - 24;

  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <svg width={0} height={0}>
        <mask id="status-bar-glyphs" fill="white">
          <text x={margin + 2} y={baseline} fontSize={isCompact ? 13 : 16}>
            {clockText}
          </text>
          {SIGNAL_BAR_HEIGHTS.map((fullHeight, index) => {
            const barHeight = isOnline ? fullHeight : 2;
            const x = batteryLeft - 28 + index * 5;
            return (
              <rect
                key={index}
                x={x}
                y={baseline - barHeight}
                width={3.4}
                height={barHeight}
                rx={1}
              />
            );
          })}
          <rect x={batteryLeft} y={baseline - 11.5} width={22} height={11.5} rx={3.5} />
          <rect x={batteryLeft + 23} y={baseline - 7.75} width={1.6} height={4} rx={0.8} />
        </mask>
      </svg>
    </div>
  );
}
