export const SPEED_RANGE = { min: 0.5, max: 3, step: 0.1 };

export const INTRO_SKIP_RANGE = { min: 0, max: 600, step: 5 };

export const SKIP_BACK_SEC = 15;

export const SKIP_FORWARD_SEC = 30;

export const SLEEP_TIMER_MINUTES = [5, 10, 15, 30, 45, 60];

export const SILENCE_THRESHOLDS_DBFS = { gentle: -45, normal: -40, aggressive: -35 };
