@font-face {
  font-family: Fraunces;
  font-weight: 700;
  src: url(/font/fraunces/700Bold/Fraunces_700Bold.ttf);
}
@font-face {
  font-family: Fraunces;
  src: url(/font/fraunces/400Regular/Fraunces_400Regular.ttf);
}
@font-face {
  font-family: Chinese;
  font-weight: 700;
  src: url(/font/noto-sans-tc/700Bold/NotoSansTC_700Bold.ttf);
}
@font-face {
  font-family: Chinese;
  src: url(/font/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf);
}
@font-face {
  font-family: Phonetics;
  src: url(/font/noto-sans/400Regular/NotoSans_400Regular.ttf);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  color: #1c1b1a;
  font-family: Chinese;
}
h1,
h2,
h3 {
  font-family: Fraunces, Chinese;
  line-height: 1.12;
}
small {
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.phonetics {
  font-family: Phonetics;
  font-weight: 400;
}

.red {
  --bright: #d9583b;
  --deep: #8e2438;
  --tint: #fbe9e1;
  --shade: #f4cdbf;
}
.teal {
  --bright: #1f8a80;
  --deep: #124b55;
  --tint: #e2f3ee;
  --shade: #b7ded6;
}
.indigo {
  --bright: #4b5fc4;
  --deep: #242a66;
  --tint: #e9ecfa;
  --shade: #c6cdf0;
}
.amber {
  --bright: #c98416;
  --deep: #7d4310;
  --tint: #fcf1da;
  --shade: #f3d9a4;
}
.purple {
  --bright: #8a4fb0;
  --deep: #45245f;
  --tint: #f3eaf8;
  --shade: #dcc6ea;
}
