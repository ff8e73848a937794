export const PULSE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.5 } };

export const PULSE_TIMING = {
  animationDuration: '900ms',
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;
