import type { Phone } from './phone';

/** From Session Setup, pairs the fake scale and returns there with the scale empty. */
export async function pairScale(phone: Phone): Promise<void> {
  await phone.controls.changeSettings({ scaleLoad: '5.00' });
  await phone.pressButton('sessions:tiles.scale');
  await phone.page.getByRole('button', { name: 'Platform 150 kg' }).click();
  await phone.pressButton('scale:confirm.accept');
  await phone.controls.changeSettings({ scaleLoad: '0.00' });
  await phone.pressButton('common:actions.done');
}
