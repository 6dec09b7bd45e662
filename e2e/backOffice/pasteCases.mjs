// Clipboard HTML in the form that each program writes, with the Markdown that it must give.
const buildWordItem = (level, marker, text) =>
  `<p class=MsoListParagraphCxSpMiddle style='margin-left:72.0pt;text-indent:-18.0pt;\r\nmso-list:l0 level${level} lfo1'><![if !supportLists]><span\r\nstyle='mso-bidi-font-family:Calibri'><span style='mso-list:Ignore'>${marker}<span\r\nstyle='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>\r\n\r\n`;

const buildWordOnlineItem = (level, text) =>
  `<div class="ListContainerWrapper SCXW1"><ul class="BulletListStyle${level}"><li data-aria-level="${level}" role="listitem"><p class="Paragraph"><span class="TextRun"><span class="NormalTextRun">${text}</span></span><span class="EOP">&nbsp;</span></p></li></ul></div>`;

const wrapInGoogleDoc = html =>
  `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1">${html}</b><br class="Apple-interchange-newline">`;

export const PASTE_CASES = {
  'nested lists from Word': [
    buildWordItem(1, '1.', 'Boil') +
      buildWordItem(2, 'o', 'Fresh\r\nwater') +
      buildWordItem(1, '2.', 'Pour') +
      '<p class=MsoNormal>Wait.</p>' +
      buildWordItem(1, '3.', 'Drink'),
    '1. Boil\n   - Fresh water\n2. Pour\n\nWait.\n\n3. Drink',
  ],
  'a title, a quote and empty lines from Word': [
    '<p class=MsoTitle>Harvest<o:p></o:p></p><p class=MsoNormal><o:p>&nbsp;</o:p></p><p class=MsoQuote>Trees tell.</p>',
    '## Harvest\n\n> Trees tell.',
  ],
  'comments and tracked changes from Word': [
    `<p class=MsoNormal>By <span class=msoDel><del cite="mailto:Ben">six</del></span><span class=msoIns><ins>five</ins></span><span class=MsoCommentReference><a class=msocomanchor href="#_msocom_1">[B1]</a></span>.</p><div style='mso-element:comment-list'><hr class=msocomoff><p class=MsoCommentText>Sure?</p></div>`,
    'By five.',
  ],
  'a table with merged cells from Word': [
    '<table class=MsoTableGrid><tr><td colspan=2><p class=MsoNormal>Tea</p></td><td><p>Price</p></td></tr><tr><td rowspan=2><p>Linden</p><p>blossom</p></td><td><p>50 g</p></td><td><p><b>4 €</b></p></td></tr><tr><td><p>100 g</p></td><td><p><o:p>&nbsp;</o:p></p></td></tr></table>',
    '| Tea |  | Price |\n| --- | --- | --- |\n| Linden blossom | 50 g | **4 €** |\n|  | 100 g |  |',
  ],
  'a heading and lists from Word for the web': [
    `<div class="OutlineElement"><p class="Paragraph" role="heading" aria-level="1"><span class="TextRun">Teas</span><span class="EOP">&nbsp;</span></p></div>` +
      buildWordOnlineItem(1, 'Linden') +
      buildWordOnlineItem(2, 'Dried') +
      buildWordOnlineItem(1, 'Mint'),
    '## Teas\n\n- Linden\n  - Dried\n- Mint',
  ],
  'empty lines and a nested list from Google Docs': [
    wrapInGoogleDoc(
      '<p dir="ltr"><span style="font-weight:700;">Teas</span></p><br><br><ul><li aria-level="1" style="font-weight:700;"><p role="presentation"><span style="font-weight:400;">Linden</span></p></li><ul><li aria-level="2"><p><span style="text-decoration:line-through;">Dried</span></p></li></ul></ul>',
    ),
    '**Teas**\n\n- Linden\n  - ~~Dried~~',
  ],
  'a document from LibreOffice': [
    '<!DOCTYPE html>\n<html>\n<head>\n\t<title>Draft</title>\n\t<meta name="generator" content="LibreOffice"/>\n\t<style type="text/css">\n\t\tp { line-height: 115% }\n\t</style>\n</head>\n<body lang="en-GB" dir="ltr"><h1 class="western">\nTeas</h1>\n<p style="margin-bottom: 0cm"><font color="#c9211e"><b>Three</b></font>\n<u>blends</u></p>\n<p style="margin-bottom: 0cm"><br/>\n\n</p>\n<ol start="4">\n\t<li><p>Linden</p>\n\t<li><p>Mint</p>\n</ol>\n</body>\n</html>',
    '## Teas\n\n**Three** blends\n\n4. Linden\n5. Mint',
  ],
  'an article from a web page': [
    '<nav><a href="https://example.com">Home</a></nav><h3 style="font-weight: 700;">Teas</h3><div style="font-weight: 400;">Call <a href="tel:+420123">us</a> or <a href="javascript:chat()">chat</a> <img alt="🌿" src="https://example.com/herb.png"><br>today<span style="display: none">hidden</span></div><button>Buy</button><hr><blockquote><p>Lovely</p></blockquote>',
    '### Teas\n\nCall [us](tel:+420123) or chat 🌿\ntoday\n\n---\n\n> Lovely',
  ],
  'exponents from Word and Google Docs': [
    '<p>10<sup>9</sup> cultures, B<sub>12</sub>, 20 m<span style="font-size:0.6em;vertical-align:super;">2</span></p>',
    '10⁹ cultures, B₁₂, 20 m²',
  ],
  'a collapsible question from a web page': [
    '<details open><summary>Is it vegan?</summary>Yes.</details>',
    'Is it vegan?\n\nYes.',
  ],
  'an email that is laid out with tables': [
    '<table><tr><td></td><td><table><tr><td><h1>Teas</h1></td></tr><tr><td>Three blends<img width="1" src="https://example.com/t.gif"></td></tr></table></td></tr></table>',
    '## Teas\n\nThree blends',
  ],
};
