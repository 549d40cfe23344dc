export const contractStates = ['draft', 'signing', 'completed', 'voided'] as const;

/** Sending a `separate` draft gives each signer a contract of their own. */
export const signingModes = ['parallel', 'sequential', 'separate'] as const;

/** The states of a signer whose turn has come and who has not finished. */
export const pendingSignerStates = ['invited', 'agreed', 'needs_vouch', 'verified'] as const;
/** A contract with a signer in one of these states can never be completed. */
export const blockingSignerStates = ['declined', 'left'] as const;
export const signerStates = [
  'queued',
  ...pendingSignerStates,
  'signed',
  ...blockingSignerStates,
] as const;
export type SignerState = (typeof signerStates)[number];

export const isPendingSigner = ({ state }: { state: SignerState }): boolean =>
  pendingSignerStates.some((pendingState) => pendingState === state);
export const isBlockingSigner = ({ state }: { state: SignerState }): boolean =>
  blockingSignerStates.some((blockingState) => blockingState === state);

export const faceResults = ['match', 'doubtful', 'mismatch', 'not_enrolled', 'declined'] as const;

export const documentProblems = [
  'damaged',
  'password',
  'wrong_type',
  'too_large',
  'certified',
  'tracked_changes',
  'legal_numbering',
  'embedded_text',
  'legacy_fields',
  'converter_missing',
  'timeout',
  'server_error',
] as const;
export type DocumentProblem = (typeof documentProblems)[number];
/** Problems of the server, after which the same upload may succeed. */
export const retryableProblems: DocumentProblem[] = [
  'converter_missing',
  'timeout',
  'server_error',
];

export const MAX_SIGNERS = 20;
export const MAX_SEPARATE_CONTRACTS = 200;
export const MAX_FAILED_ATTEMPTS = 5;
export const DEFAULT_DEADLINE_DAYS = 7;
export const ENDING_SOON_DAYS = 60;

/** The coordinate space of a drawn signature, with the origin at the top left. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
const MIN_SIGNATURE_LENGTH = 80;

export type Stroke = [x: number, y: number][];

function measureStroke(stroke: Stroke): number {
  return stroke.slice(1).reduce((length, [x, y], index) => {
    const [previousX, previousY] = stroke[index]!;
    return length + Math.hypot(x - previousX, y - previousY);
  }, 0);
}

/** Taps and accidental touches count as empty. */
export const isEmptySignature = (strokes: Stroke[]): boolean =>
  strokes.reduce((length, stroke) => length + measureStroke(stroke), 0) < MIN_SIGNATURE_LENGTH;

/** SVG path data. The first point is repeated, so that a stroke of one point shows as a dot. */
export const toSignaturePath = (strokes: Stroke[]): string =>
  strokes.map((stroke) => `M${stroke[0]}${stroke.map((point) => `L${point}`).join('')}`).join('');

export interface SigningEvidence {
  name: string;
  strokes: Stroke[];
  /** The masked contact that received the one-time code. */
  contact: string;
  voucherName: string | null;
  rejoinedAt: string | null;
}
