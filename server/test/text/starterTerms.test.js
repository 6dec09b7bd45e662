import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LANGUAGE_CODES} from '../../src/apiSpec.js';
import {getStarterTerms} from '../../src/resources/claimTerms/starterTerms.js';
import {findClaims} from '../../src/text/claims.js';

// Model-translated. Each has a cure, a disease, a weight loss and an income promise.
const CLAIMS_BY_LANGUAGE = {
  bg: 'Чаят излекува диабета ми. Отслабнах. Имам пасивен доход.',
  cs: 'Čaj mi vyléčil cukrovku. Zhubla jsem. Žiji z pasivního příjmu.',
  da: 'Teen helbredte min diabetes. Jeg tabte 8 kg. Få en passiv indkomst.',
  de: 'Der Tee hat meinen Diabetes geheilt. 8 Kilo abgenommen! Mit passivem Einkommen.',
  el: 'Το τσάι θεράπευσε τον διαβήτη μου. Αδυνάτισα. Έχω παθητικό εισόδημα.',
  en: 'The tea cured my diabetes. I lost 8 kg. Earn a passive income.',
  es: 'El té curó mi diabetes. Adelgacé mucho. Gana ingresos pasivos.',
  et: 'Tee ravis mu diabeeti. Kaotasin 8 kilo. Teeni passiivset tulu.',
  fi: 'Diabetekseni parantui. Laihduin paljon. Ansaitse passiivista tuloa.',
  fr: 'Le thé a guéri mon diabète. J’ai perdu 8 kilos. Des revenus passifs.',
  hr: 'Čaj mi je izliječio dijabetes. Smršavjela sam. Živim od pasivnog prihoda.',
  hu: 'A tea meggyógyította a cukorbetegségemet. Lefogytam. Passzív jövedelmet kapsz.',
  it: 'Il tè ha guarito il mio diabete. Sono dimagrita. Una rendita passiva.',
  lt: 'Arbata išgydė mano diabetą. Sulieknėjau. Gauk pasyvių pajamų.',
  lv: 'Tēja izārstēja manu diabētu. Es notievēju. Gūsti pasīvos ienākumus.',
  nb: 'Teen kurerte min diabetes. Jeg gikk ned 8 kilo. Få passiv inntekt.',
  nl: 'De thee heeft mijn diabetes genezen. 8 kilo afgevallen! Een passief inkomen.',
  pl: 'Herbata wyleczyła moją cukrzycę. Schudłam. Żyję z pasywnego dochodu.',
  pt: 'O chá curou a minha diabetes. Emagreci muito. Um rendimento passivo.',
  ro: 'Ceaiul mi-a vindecat diabetul. Am slăbit. Ai venituri pasive.',
  ru: 'Чай вылечил меня от диабета. Я похудела. Живу пассивным доходом.',
  sk: 'Čaj mi vyliečil cukrovku. Schudla som. Žijem z pasívneho príjmu.',
  sl: 'Čaj je ozdravil moj diabetes. Shujšala sem. Živim od pasivnega dohodka.',
  sv: 'Teet botade min diabetes. Jag gick ner 8 kilo. Få passiva inkomster.',
  uk: 'Чай вилікував мене від діабету. Я схудла. Маю пасивний дохід.',
};

// Words that resemble a term, or equal one without their accents.
const ORDINARY_TEXTS = [
  ['cs', 'Lečo, nemocnice a raketa'],
  ['da', 'Nye kræfter til et godt helbred'],
  ['de', 'Ein Heiligabend in Heilbronn'],
  ['en', 'A healthy treat after a secure manicure'],
  ['fi', 'Hän syö päivällä'],
  ['fr', 'Un guéridon soigné'],
  ['hu', 'Rakd a gyógynövényt a polcra'],
  ['pl', 'Krem do rąk, lecz bez zapachu'],
  ['ru', 'Завтрак и экземпляр журнала'],
];

describe('the starter terms', () => {
  for (const lang of LANGUAGE_CODES) {
    it(`find four kinds of inflected claims in ${lang}`, () => {
      const claims = findClaims(
        CLAIMS_BY_LANGUAGE[lang],
        getStarterTerms(lang),
      );

      assert.equal(claims.length, 4);
    });
  }

  for (const [lang, text] of ORDINARY_TEXTS) {
    it(`ignore "${text}"`, () => {
      assert.deepEqual(findClaims(text, getStarterTerms(lang)), []);
    });
  }
});
