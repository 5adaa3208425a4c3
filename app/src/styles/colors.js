export const colors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  well: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#8B93A1',
  ink: '#1C1C1E',
  muted: '#6B7280',
  action: '#2563EB',
  bar: '#1F2937',
  barTrack: '#4B5563',
  barMuted: '#D1D5DB',
  barProgress: '#6EE7B7',
};

/** Text and its pale ground, at 4.5:1 or better. `rupee` marks ₹1 and nothing else. */
export const tones = {
  neutral: { text: '#4B5563', tint: colors.well },
  action: { text: colors.action, tint: '#EFF6FF' },
  success: { text: '#047857', tint: '#ECFDF5' },
  warning: { text: '#92400E', tint: '#FFFBEB' },
  danger: { text: '#B91C1C', tint: '#FEF2F2' },
  rupee: { text: '#6D28D9', tint: '#F5F3FF' },
};

const PLAIN_TEXT = { muted: colors.muted, inverse: colors.surface, inverseMuted: colors.barMuted };

export const TEXT_TONES = [...Object.keys(tones), ...Object.keys(PLAIN_TEXT)];

/** The colour of text or an icon: a key of `tones`, 'muted', 'inverse' or 'inverseMuted'. */
export const toneColor = (tone) => tones[tone]?.text ?? PLAIN_TEXT[tone] ?? colors.ink;
