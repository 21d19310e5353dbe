// A headless browser has no voice and no microphone. These stand in for them, behind the Web
// Speech API, and a test says when each word is spoken or heard.
import { expect, type Page } from '@playwright/test';

const VOICES = [
  { voiceURI: 'cloud-en', lang: 'en-US', localService: false, default: true },
  { voiceURI: 'cloud-fr', lang: 'fr-FR', localService: false },
  { voiceURI: 'local-en', lang: 'en-GB', localService: true },
  { voiceURI: 'local-ar', lang: 'ar-SA', localService: true },
];

/** Call it before the page opens. */
export async function giveVoices(page: Page) {
  await page.addInitScript(`
    window.SpeechSynthesisUtterance = class {};
    Object.assign(speechSynthesis, {
      getVoices: () => ${JSON.stringify(VOICES)},
      speak(utterance) { this.utterance = utterance; },
      end(event) { const { utterance } = this; delete this.utterance; utterance?.[event]({}); },
      cancel() { this.end('onerror'); },
    });`);
  const saying = () =>
    page.evaluate(
      '((u) => u && { text: u.text, voice: u.voice.voiceURI })(speechSynthesis.utterance)',
    );
  return {
    saying,
    isSaying: (text, voice = 'local-en') => expect.poll(saying).toEqual({ text, voice }),
    async reach(word: string) {
      await expect.poll(async () => (await saying())?.text ?? '').toContain(word);
      const charIndex = (await saying()).text.indexOf(word);
      await page.evaluate(
        `speechSynthesis.utterance.onboundary({ charIndex: ${charIndex}, charLength: ${word.length} })`,
      );
    },
    finish: () => page.evaluate(`speechSynthesis.end('onend')`),
  };
}

/** A recogniser that has English on the device, and would send any other language away. */
export async function giveMicrophone(page: Page) {
  await page.addInitScript(`
    window.SpeechRecognition = class {
      static available = async ({ langs, processLocally }) =>
        !processLocally || langs[0].startsWith('en') ? 'available' : 'downloadable';
      start() { window.recognition = this; }
      stop() { this.onend(); }
    };`);
  return {
    staysOnDevice: () => page.evaluate('recognition.processLocally'),
    hear: (words: string) =>
      page.evaluate(`
        recognition.onresult({ results: { item: () => ({ item: () => ({ transcript: ${JSON.stringify(words)} }) }) } });
        recognition.onend();`),
  };
}
