import type { ReactElement } from 'react';

import type { BackdropName } from '../parseScript';

const CLOUDS = 'M60 170h110M95 148h45M790 130h110M830 108h40';
const MOUNTAINS = 'M0 280Q90 170 190 250T400 250T640 240T830 220T960 250V540H0Z';
const HILLS = 'M0 320Q160 260 340 320T700 315T960 300V540H0Z';
const GROUND = 'M0 362Q480 325 960 362V540H0Z';
const STARS = 'M70 190h0M150 120h0M235 185h0M330 130h0M620 135h0M730 170h0M820 110h0M900 170h0M880 45h0';

function createWavePath(y: number): string {
  return `M0 ${y}q40-18 80 0${'t80 0'.repeat(11)}V540H0Z`;
}

const clouds = <path d={CLOUDS} stroke="#fff" strokeWidth={34} strokeLinecap="round" />;

/** Shapes on a 960 by 540 canvas. Flat colors keep the keyframes small. */
export const BACKDROP_SHAPES: Record<BackdropName, ReactElement> = {
  hills: (
    <>
      {clouds}
      <path d={MOUNTAINS} fill="#b4dcd2" />
      <path d={HILLS} fill="#9ed0a4" />
      <path d={GROUND} fill="#4f9d6b" />
    </>
  ),
  city: (
    <>
      <path
        d="M0 352V224h64v-48h80v96h48v-64h96v48h64v-80h80v96h96v-64h80v32h64v-64h80v80h48V160h16v-40h16v40h16v64h112v128Z"
        fill="#f3d3ac"
      />
      <path d="M0 336h960v48H0Z" fill="#d9b994" />
      <path d="M0 384h960v156H0Z" fill="#5b6078" />
      <path d="M0 464h960" stroke="#767b93" strokeWidth={8} strokeDasharray="64 48" />
    </>
  ),
  sea: (
    <>
      {clouds}
      <path d="M0 288h960v252H0Z" fill="#8fd3e8" />
      <path d={createWavePath(336)} fill="#55b3d9" />
      <path d={createWavePath(410)} fill="#2a86b8" />
    </>
  ),
  underwater: (
    <>
      <path d="M150 0h110L120 540H0V430ZM520 0h70l-40 540H400ZM800 0h90l70 300v240h-90Z" fill="#1a7fa3" />
      <path d={GROUND} fill="#0f4f6e" />
    </>
  ),
  night: (
    <>
      <path d={STARS} stroke="#ffe6a3" strokeWidth={7} strokeLinecap="round" />
      <path d={MOUNTAINS} fill="#343c85" />
      <path d={HILLS} fill="#414a9c" />
      <path d={GROUND} fill="#181c48" />
    </>
  ),
  room: (
    <>
      <path d="M800 112h128v128H800Z" fill="#cde9f3" stroke="#fff" strokeWidth={10} />
      <path d="M864 112v128M800 176h128" stroke="#fff" strokeWidth={6} />
      <path d="M0 288h960v64H0Z" fill="#efd9bd" />
      <path d="M0 352h960v48H0Z" fill="#cf9a66" />
      <path d="M0 400h960v140H0Z" fill="#a06f45" />
    </>
  ),
};
