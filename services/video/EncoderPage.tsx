'use dom';

import {fromByteArray} from 'base64-js';
import type {DOMProps} from 'expo/dom';
import {useEffect, useRef} from 'react';

import type {EncoderBridge, EncoderFault} from '@/types/video';
import {codeOf} from '@/utils/errors';

import {encodeVideo} from './encodeVideo';

type Props = EncoderBridge & {dom?: DOMProps};

/** Hermes has no WebCodecs, so on phones the encoder runs in this unseen page. */
export default function EncoderPage({
  spec,
  nextStill,
  reached,
  write,
  finish,
  fail,
}: Props): null {
  const started = useRef(false);
  useEffect(() => {
    if (started.current) return;
    started.current = true;
    encodeVideo({
      spec,
      nextStill,
      reached,
      write: (bytes, position) => write(fromByteArray(bytes), position),
    }).then(finish, error =>
      fail(codeOf(error) as EncoderFault, String(error)),
    );
  }, [spec, nextStill, reached, write, finish, fail]);
  return null;
}
