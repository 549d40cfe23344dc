export type FaceReading =
  /** The embedding has unit length, and compares only with those of the same model. */
  { outcome: 'face'; embedding: number[]; model: string } | { outcome: 'no_face' | 'too_dark' };

export interface FaceEngine {
  /** Reads the largest face in a photo. Rejects only when the engine itself fails. */
  read(photo: Uint8Array): Promise<FaceReading>;
}
