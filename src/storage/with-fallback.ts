import { always, either, type Decoder } from 'decoders';

/** Yields `fallback` for a value that is missing or that `decoder` rejects. */
export function withFallback<Value>(
  decoder: Decoder<Value>,
  fallback: NoInfer<Value>,
): Decoder<Value> {
  return either(decoder, always(fallback));
}
