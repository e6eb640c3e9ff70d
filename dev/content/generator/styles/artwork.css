.gradient {
  position: relative;
  overflow: hidden;
  color: #fff;
  background: linear-gradient(160deg, var(--bright), var(--deep));
}
.picture img {
  position: relative;
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.person {
  position: relative;
}
.person::before {
  content: '';
  position: absolute;
  inset: 68% 13% 0;
  border-radius: 50% 50% 8% 8% / 85% 85% 15% 15%;
  background: var(--shirt);
}
.person img {
  height: 76%;
}
.man,
.boy {
  --shirt: #3f7fd6;
}
.woman,
.girl {
  --shirt: #ef7b5c;
}
.old-man,
.old-woman {
  --shirt: #9a6cc4;
}

.picture-group {
  position: absolute;
  aspect-ratio: 1;
  border-radius: 50%;
  background: #ffffff24;
}
.picture-group .picture {
  position: absolute;
  aspect-ratio: 1;
}
.picture-group .picture img {
  position: absolute;
}
.picture-group .picture:nth-child(1) {
  top: 18%;
  left: 18%;
  width: 64%;
}
.picture-group .picture:nth-child(2) {
  top: 62%;
  left: -8%;
  width: 29%;
  rotate: -8deg;
}
.picture-group .picture:nth-child(3) {
  top: 6%;
  left: 78%;
  width: 23%;
  rotate: 10deg;
}

.thumbnail {
  width: 800px;
  height: 450px;
}
.thumbnail .picture-group {
  top: -10px;
  left: 165px;
  width: 470px;
}
.thumbnail .picture-group .picture:nth-child(2) {
  top: 54%;
  left: -17%;
}

.cover {
  width: 720px;
  height: 960px;
}
.cover header,
.cover footer {
  position: absolute;
  inset-inline: 52px;
}
.cover header {
  top: 40px;
}
.cover footer {
  bottom: 48px;
}
.cover h1 {
  font-size: 122px;
  letter-spacing: -0.01em;
}
.cover h2 {
  max-width: 560px;
  font-size: 76px;
  line-height: 1.05;
  text-wrap: balance;
}
.cover p {
  font-size: 35px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.cover footer p {
  margin-top: 12px;
  color: #ffe3a0;
}
.cover .picture-group {
  top: 170px;
  left: 170px;
  width: 590px;
}
.cover .picture-group .picture:nth-child(1) {
  top: 16%;
  left: 16%;
  width: 66%;
}
.cover .picture-group .picture:nth-child(2) {
  top: 42%;
  left: -19%;
  width: 26%;
}
