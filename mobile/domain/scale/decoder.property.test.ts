import fc from 'fast-check';

import { createFrameDecoder } from './decoder';
import { createStabilityFilter } from './stability';

const OPTIONS = { seed: 20270110, numRuns: 300 };

function appendChecksum(text) {
  const checksum = Buffer.from(text).reduce((xor, byte) => xor ^ byte, 0);
  return text + checksum.toString(16).toUpperCase().padStart(2, '0');
}

const ENCODERS = {
  statusHeader: (value) => `ST,GS,1\xc4,${value.padStart(8, '0')} kg\r\n`,
  diniArgeo: (value) => `ST,1,${value.padStart(10)}Kg,        0.00Kg\r\n`,
  kernBalance: (value) => `${value.padStart(12)} kg \r\n`,
  kernKet: (value) => `SI   ${value.padStart(10)} kg \r\n`,
  casValue: (value) => `${value.padStart(8, '0')}\r\n`,
  aAndD: (value) => `ST,+${value.padStart(8, '0')} kg\r\n`,
  ohaus: (value) => `  ${value.padStart(7)} kg    G  \r\n`,
  adam: (value) => `ASNG/W + ${value} kg\r\n`,
  mtSics: (value) => `S S ${value.padStart(10)} kg\r\n`,
  yaohuaA12: (value) => `${appendChecksum(`WG${value.padStart(7, '0')}kg`)}\r\n`,
  yaohuaStx: (value) => `\x02${appendChecksum(`+${value.replace('.', '').padStart(6, '0')}2`)}\x03`,
  yaohuaForward: (value) => `${value.padStart(8, '0')}=`,
  yaohuaReversed: (value) => `${[...value.padStart(8, '0')].reverse().join('')}=`,
};

const weight = fc.integer({ min: 0, max: 99_999 }).map((count) => (count / 100).toFixed(2));
const weights = fc.array(weight, { minLength: 1, maxLength: 8 });
const chunkSizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
const garbage = fc.uint8Array({ maxLength: 100, size: 'max' });

function decodeInChunks(protocol, bytes, sizes) {
  const decode = createFrameDecoder(protocol);
  const frames = [];
  for (let start = 0, index = 0; start < bytes.length; index++) {
    const end = start + sizes[index % sizes.length];
    frames.push(...decode(bytes.subarray(start, end)));
    start = end;
  }
  return frames;
}

const getWeights = (frames) =>
  frames.filter(({ kind }) => kind === 'weight').map(({ value }) => value);

describe.each(Object.entries(ENCODERS))('%s', (protocol, encodeText) => {
  const encode = (value) => Buffer.from(encodeText(value), 'latin1');

  test('any chunking from any offset gives exactly the frames after the first', () => {
    fc.assert(
      fc.property(weights, chunkSizes, fc.nat(7), (values, sizes, offset) => {
        const stream = Buffer.concat(values.map(encode)).subarray(offset);
        expect(getWeights(decodeInChunks(protocol, stream, sizes))).toEqual(values.slice(1));
      }),
      OPTIONS,
    );
  });

  test('garbage between frames gives no weight that was not sent', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(garbage, weight)), chunkSizes, (parts, sizes) => {
        const stream = Buffer.concat(parts.flatMap(([noise, value]) => [noise, encode(value)]));
        expect(parts.map(([, value]) => value)).toEqual(
          expect.arrayContaining(getWeights(decodeInChunks(protocol, stream, sizes))),
        );
      }),
      OPTIONS,
    );
  });

  test('corruption inside a frame gives no stable weight that was not sent', () => {
    fc.assert(
      fc.property(
        weight,
        fc.nat(80),
        fc.nat(20),
        fc.uint8Array({ maxLength: 3 }),
        (value, start, lostCount, noise) => {
          const stream = Buffer.concat(Array(16).fill(encode(value)));
          const corrupted = Buffer.concat([
            stream.subarray(0, start),
            noise,
            stream.subarray(start + lostCount),
          ]);
          const toReading = createStabilityFilter('kg');
          const stableWeights = decodeInChunks(protocol, corrupted, [20])
            .map((frame) => toReading(frame, 0))
            .flatMap((reading) => (reading.status === 'stable' ? [reading.weight.value] : []));
          expect(new Set(stableWeights)).toEqual(new Set([value]));
        },
      ),
      OPTIONS,
    );
  });
});

test('no bytes make the weight service parser throw', () => {
  fc.assert(
    fc.property(garbage, (bytes) => {
      expect(createFrameDecoder('weightService')(bytes)).toHaveLength(1);
    }),
    OPTIONS,
  );
});
