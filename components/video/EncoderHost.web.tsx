/** A browser runs the encoder itself. */
export default function EncoderHost(): null {
  return null;
}
