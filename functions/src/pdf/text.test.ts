import { formatAmountInWords } from './amountInWords';
import { splitTextRuns } from './fonts';
import { renderPdf } from './renderPdf';
import { drawText, measureTextWidth, wrapText } from './text';

const STYLE = { fontSize: 10 };

const NAME_BY_SCRIPT = {
  Bengali: 'শ্রীকান্ত চট্টোপাধ্যায়',
  Devanagari: 'श्रद्धा क्षीरसागर त्रिपाठी',
  Gujarati: 'કૃષ્ણા પટેલ',
  Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ ਢਿੱਲੋਂ',
  Kannada: 'ಶ್ರೀನಿವಾಸ ಮೂರ್ತಿ',
  Malayalam: 'ശ്രീലക്ഷ്മി ഉണ്ണികൃഷ്ണൻ',
  Oriya: 'ପ୍ରିୟଙ୍କା ମହାପାତ୍ର',
  Tamil: 'கார்த்திக் சுப்பிரமணியன்',
  Telugu: 'శ్రీనివాస్ రెడ్డి లక్ష్మి',
};

test('splits text into one run per script', () => {
  expect(splitTextRuns('₹500 अदिति, கவின்')).toEqual([
    { script: 'Latin', text: '₹500 ' },
    { script: 'Devanagari', text: 'अदिति' },
    { script: 'Latin', text: ', ' },
    { script: 'Tamil', text: 'கவின்' },
  ]);
});

test.each(Object.entries(NAME_BY_SCRIPT))('embeds the %s fonts for %s', async (script, name) => {
  const content = await renderPdf({}, (document) => {
    drawText(document, name, { x: 0, y: 0, width: 300 }, STYLE);
    drawText(document, name, { x: 0, y: 20, width: 300 }, { ...STYLE, isBold: true });
  });

  expect(content.toString('latin1')).toContain(`NotoSans${script}-Regular`);
  expect(content.toString('latin1')).toContain(`NotoSans${script}-Bold`);
});

test('wraps mixed scripts and overlong words within the width, losing no character', async () => {
  const text = `Received from ${NAME_BY_SCRIPT.Devanagari} ${'x'.repeat(60)} ${NAME_BY_SCRIPT.Tamil}`;

  await renderPdf({}, (document) => {
    const lines = wrapText(document, text, 90, STYLE);

    const widths = lines.map((line) => measureTextWidth(document, line, STYLE));
    expect(Math.max(...widths)).toBeLessThanOrEqual(90);
    expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
  });
});

test.each([
  [400_030, 'Four Thousand Rupees And Thirty Paise Only'],
  [12_500_000, 'One Lakh Twenty Five Thousand Rupees Only'],
  [1_000_007, 'Ten Thousand Rupees And Seven Paise Only'],
])('writes %i paise in words', (amountPaise, expectedText) => {
  expect(formatAmountInWords(amountPaise)).toBe(expectedText);
});
