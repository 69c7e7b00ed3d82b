import flagAr from 'circle-flags/flags/ar.svg';
import flagAt from 'circle-flags/flags/at.svg';
import flagAu from 'circle-flags/flags/au.svg';
import flagBa from 'circle-flags/flags/ba.svg';
import flagBe from 'circle-flags/flags/be.svg';
import flagBr from 'circle-flags/flags/br.svg';
import flagCa from 'circle-flags/flags/ca.svg';
import flagCd from 'circle-flags/flags/cd.svg';
import flagCh from 'circle-flags/flags/ch.svg';
import flagCi from 'circle-flags/flags/ci.svg';
import flagCo from 'circle-flags/flags/co.svg';
import flagCv from 'circle-flags/flags/cv.svg';
import flagCw from 'circle-flags/flags/cw.svg';
import flagCz from 'circle-flags/flags/cz.svg';
import flagDe from 'circle-flags/flags/de.svg';
import flagDz from 'circle-flags/flags/dz.svg';
import flagEc from 'circle-flags/flags/ec.svg';
import flagEg from 'circle-flags/flags/eg.svg';
import flagEs from 'circle-flags/flags/es.svg';
import flagFr from 'circle-flags/flags/fr.svg';
import flagGbEng from 'circle-flags/flags/gb-eng.svg';
import flagGbSct from 'circle-flags/flags/gb-sct.svg';
import flagGh from 'circle-flags/flags/gh.svg';
import flagHr from 'circle-flags/flags/hr.svg';
import flagHt from 'circle-flags/flags/ht.svg';
import flagIq from 'circle-flags/flags/iq.svg';
import flagIr from 'circle-flags/flags/ir.svg';
import flagJo from 'circle-flags/flags/jo.svg';
import flagJp from 'circle-flags/flags/jp.svg';
import flagKr from 'circle-flags/flags/kr.svg';
import flagMa from 'circle-flags/flags/ma.svg';
import flagMx from 'circle-flags/flags/mx.svg';
import flagNl from 'circle-flags/flags/nl.svg';
import flagNo from 'circle-flags/flags/no.svg';
import flagNz from 'circle-flags/flags/nz.svg';
import flagPa from 'circle-flags/flags/pa.svg';
import flagPt from 'circle-flags/flags/pt.svg';
import flagPy from 'circle-flags/flags/py.svg';
import flagQa from 'circle-flags/flags/qa.svg';
import flagSa from 'circle-flags/flags/sa.svg';
import flagSe from 'circle-flags/flags/se.svg';
import flagSn from 'circle-flags/flags/sn.svg';
import flagTn from 'circle-flags/flags/tn.svg';
import flagTr from 'circle-flags/flags/tr.svg';
import flagUs from 'circle-flags/flags/us.svg';
import flagUy from 'circle-flags/flags/uy.svg';
import flagUz from 'circle-flags/flags/uz.svg';
import flagZa from 'circle-flags/flags/za.svg';

/** Bundled flags by `Team.flagCode`, so that they show offline. */
export const flagAssets: Partial<Record<string, number>> = {
  ar: flagAr,
  at: flagAt,
  au: flagAu,
  ba: flagBa,
  be: flagBe,
  br: flagBr,
  ca: flagCa,
  cd: flagCd,
  ch: flagCh,
  ci: flagCi,
  co: flagCo,
  cv: flagCv,
  cw: flagCw,
  cz: flagCz,
  de: flagDe,
  dz: flagDz,
  ec: flagEc,
  eg: flagEg,
  es: flagEs,
  fr: flagFr,
  'gb-eng': flagGbEng,
  'gb-sct': flagGbSct,
  gh: flagGh,
  hr: flagHr,
  ht: flagHt,
  iq: flagIq,
  ir: flagIr,
  jo: flagJo,
  jp: flagJp,
  kr: flagKr,
  ma: flagMa,
  mx: flagMx,
  nl: flagNl,
  no: flagNo,
  nz: flagNz,
  pa: flagPa,
  pt: flagPt,
  py: flagPy,
  qa: flagQa,
  sa: flagSa,
  se: flagSe,
  sn: flagSn,
  tn: flagTn,
  tr: flagTr,
  us: flagUs,
  uy: flagUy,
  uz: flagUz,
  za: flagZa,
};
