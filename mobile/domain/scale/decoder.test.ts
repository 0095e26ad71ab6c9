import { createFrameDecoder, createProtocolDetector } from './decoder';

const toBytes = (text) => Buffer.from(text, 'latin1');

/** Sends `text` twice, because a decoder drops the first frame. */
function decodeFrame(protocol, text) {
  const decode = createFrameDecoder(protocol);
  decode(toBytes(text));
  return decode(toBytes(text))[0];
}

function createWeight(value, unit, isStable, isNet) {
  return { kind: 'weight', value, unit, isStable, isNet };
}

function createNetAndTareFrame(status, net, tare) {
  const counter = '0'.padStart(10);
  return `1,${status},${net.padStart(10)},PT${tare.padStart(10)},${counter},${counter},Kg\r\n`;
}

describe('weights', () => {
  test.each([
    ['statusHeader', 'ST,+0012.340 kg\r\n', createWeight('12.340', 'kg', true, null)],
    ['statusHeader', 'ST,HI,+000875.5  g\r\n', createWeight('875.5', 'g', true, null)],
    ['statusHeader', 'ST;+0012,340; kg\r\n', createWeight('12.340', 'kg', true, null)],
    ['statusHeader', 'US,N ,-0003.25kg\r\n', createWeight('-3.25', 'kg', false, true)],
    ['statusHeader', 'ST,GS,\x0a\xac,00018.75 kg\r\n', createWeight('18.75', 'kg', true, false)],
    ['statusHeader', 'ST,GS,1\xb2,   18.75 kg\r\n', createWeight('18.75', 'kg', true, false)],
    ['statusHeader', '07ST,NT,    7.40,Kg\r\n', createWeight('7.40', 'kg', true, true)],
    ['statusHeader', 'ST,GS,+00041.25  lb\r\n', createWeight('41.25', 'lb', true, false)],
    ['statusHeader', 'ST,GS,+00041,25  lb\r\n', createWeight('41.25', 'lb', true, false)],
    ['diniArgeo', 'ST,GS,   18.75,Kg\r\n', createWeight('18.75', 'kg', true, false)],
    [
      'diniArgeo',
      'US,2,     18.75Kg,        0.00Kg\r\n',
      createWeight('18.75', 'kg', false, false),
    ],
    ['diniArgeo', 'ST,1,     18.75Kg,PT      1.20Kg\r\n', createWeight('17.55', 'kg', true, true)],
    ['diniArgeo', 'ST,1,      0.00Kg,        1.20Kg\r\n', createWeight('-1.20', 'kg', true, true)],
    [
      'diniArgeo',
      createNetAndTareFrame('ST', '17.55', '1.20'),
      createWeight('17.55', 'kg', true, true),
    ],
    [
      'diniArgeo',
      createNetAndTareFrame('ST', '18.75', '0.00'),
      createWeight('18.75', 'kg', true, false),
    ],
    ['kernBalance', '      18.750 kg \r\n', createWeight('18.750', 'kg', true, null)],
    ['kernBalance', ' -     1.200 kg \r\n', createWeight('-1.200', 'kg', true, null)],
    ['kernBalance', '      18.735    \r\n', createWeight('18.735', null, false, null)],
    ['kernKet', 'SI ?      18.75 kg \r\n', createWeight('18.75', 'kg', false, null)],
    ['kernKet', 'SI   -    120.5 g  \r\n', createWeight('-120.5', 'g', true, null)],
    ['casValue', '00018.75\r\n', createWeight('18.75', null, null, null)],
    ['casValue', '-   1.20\r\n', createWeight('-1.20', null, null, null)],
    ['ohaus', '    18.75 kg    G  \r\n', createWeight('18.75', 'kg', true, false)],
    ['ohaus', '-    1.20 lb   ?NET\r\n', createWeight('-1.20', 'lb', false, true)],
    ['adam', 'N/W: - 4.15 kg\r\n', createWeight('-4.15', 'kg', null, true)],
    ['adam', 'BSNG/W + 9.05 lb\r\n', createWeight('9.05', 'lb', true, false)],
    ['adam', 'BUNG/W + 9.05 lb\r\n', createWeight('9.05', 'lb', false, false)],
    ['mtSics', 'S S     18.750 kg\r\n', createWeight('18.750', 'kg', true, null)],
    ['mtSics', 'S D      -12.5 g\r\n', createWeight('-12.5', 'g', false, null)],
    ['yaohuaA12', 'WN018.750kg30\r\n', createWeight('18.750', 'kg', null, true)],
    ['yaohuaStx', '\x02+001875212\x03', createWeight('18.75', null, null, null)],
    ['yaohuaStx', '\x02+001875010\x03', createWeight('1875', null, null, null)],
    ['yaohuaReversed', '=57.81000', createWeight('18.75', null, null, null)],
    ['yaohuaForward', '=-0018.75', createWeight('-18.75', null, null, null)],
  ])('%s reads %j', (protocol, text, expected) => {
    expect(decodeFrame(protocol, text)).toEqual(expected);
  });
});

describe('frames that are not weights', () => {
  test.each([
    ['statusHeader', 'OL,GS,  310.05,kg\r\n', 'overload'],
    ['statusHeader', 'OL,GS,-           \r\n', 'underload'],
    ['statusHeader', 'UL,GS,   -9.00,kg\r\n', 'underload'],
    ['statusHeader', 'ST,GS,    1.20, t\r\n', 'error'],
    ['statusHeader', 'ST,TR,+00001.20  kg\r\n', undefined],
    ['statusHeader', 'QT,+00000048 PC\r\n', 'error'],
    ['statusHeader', 'ST,+000087.5  %\r\n', 'error'],
    ['diniArgeo', 'OL,1,    310.05Kg,PT      1.20Kg\r\n', 'overload'],
    ['diniArgeo', createNetAndTareFrame('UL', '-9.00', '0.00'), 'underload'],
    ['diniArgeo', 'ST,1,     18.75Kg,PT      1200 g\r\n', 'error'],
    ['kernBalance', '          48 pcs\r\n', 'error'],
    ['kernKet', 'SI         87.5 %  \r\n', 'error'],
    ['casValue', '8.75\r\n', 'error'],
    ['ohaus', '     1.20 kg    T  \r\n', undefined],
    ['ohaus', '       48 PCS      \r\n', 'error'],
    ['adam', 'add: B\r\n', undefined],
    ['mtSics', 'S +\r\n', 'overload'],
    ['mtSics', 'S -\r\n', 'underload'],
    ['mtSics', 'S I\r\n', 'error'],
    ['mtSics', 'TA A       1.20 kg\r\n', undefined],
    ['yaohuaA12', 'WN018.760kg30\r\n', 'error'],
    ['yaohuaStx', '\x02+001876212\x03', 'error'],
  ])('%s reads %j as %s', (protocol, text, expectedKind) => {
    expect(decodeFrame(protocol, text)?.kind).toBe(expectedKind);
  });
});

describe('Bluetooth SIG weight measurements', () => {
  test.each([
    [[0x00, 0xa6, 0x0e], createWeight('18.750', 'kg', null, null)],
    [[0x01, 0x1d, 0x10], createWeight('41.25', 'lb', null, null)],
    [[0x04, 0xa6, 0x0e, 0x01], createWeight('18.750', 'kg', null, null)],
    [[0x10, 0x00, 0x00], { kind: 'underload' }],
    [[0x01, 0xff, 0xff], { kind: 'error' }],
    [[0x00, 0xa6], { kind: 'error' }],
  ])('reads %j', (bytes, expected) => {
    expect(createFrameDecoder('weightService')(Uint8Array.from(bytes))).toEqual([expected]);
  });
});

describe('reassembly', () => {
  test('drops the partial frame before the first delimiter', () => {
    const frames = createFrameDecoder('ohaus')(toBytes(' 8.75 kg    G  \r\n'));
    expect(frames).toEqual([]);
  });

  test('drops an overlong frame and reads the next one', () => {
    const stream = `\r\n${' '.repeat(500)}1.00 kg\r\n    18.75 kg\r\n`;
    expect(createFrameDecoder('ohaus')(toBytes(stream))).toMatchObject([{ value: '18.75' }]);
  });

  test('ignores the parity bit', () => {
    const bytes = toBytes('\r\nST,GS,00018.75kg\r\n').map((byte) => byte | 0x80);
    expect(createFrameDecoder('statusHeader')(bytes)).toMatchObject([{ value: '18.75' }]);
  });
});

describe('protocol detection', () => {
  test.each([
    ['ST,GS,   18.75,kg\r\n', 'statusHeader'],
    ['ST,1,     18.75Kg,PT      1.20Kg\r\n', 'diniArgeo'],
    ['      18.750 kg \r\n', 'kernBalance'],
    ['SI        18.75 kg \r\n', 'kernKet'],
    ['00018.75\r\n', 'casValue'],
    ['    18.75 kg    G  \r\n', 'ohaus'],
    ['BSNG/W + 9.05 lb\r\n', 'adam'],
    ['S S     18.750 kg\r\n', 'mtSics'],
    ['WN018.750kg30\r\n', 'yaohuaA12'],
    ['\x02+001875212\x03', 'yaohuaStx'],
    ['=57.81000', 'yaohuaReversed'],
    ['HEART RATE 72\r\n', null],
  ])('a stream of %j is %s', (text, expected) => {
    expect(createProtocolDetector()(toBytes(text.repeat(3)))).toBe(expected);
  });
});
