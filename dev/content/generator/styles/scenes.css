/* Text and pictures stay above y = 360, which leaves the lower third to the subtitles. */
.scene {
  position: relative;
  width: 960px;
  height: 540px;
  overflow: hidden;
}
.scene h1 {
  text-wrap: balance;
}
.dark {
  color: #fff;
  background: linear-gradient(var(--bright) 0 0) bottom / 100% 12px no-repeat var(--deep);
}
.paper {
  color: var(--deep);
  background: linear-gradient(var(--shade) 0 0) bottom / 100% 172px no-repeat var(--tint);
}
.gold {
  color: #ffdd8f;
}

.split .text {
  position: absolute;
  top: 70px;
  left: 80px;
  display: grid;
  gap: 8px;
  align-content: center;
  width: 470px;
  height: 290px;
}
.split h1 {
  font-size: 60px;
}
.split .figure {
  font-size: 96px;
  white-space: nowrap;
}
.split p {
  font-size: 34px;
  font-weight: 700;
  line-height: 1.3;
}
.split p.phonetics {
  font-weight: 400;
}
.split small {
  font-size: 22px;
  color: var(--shade);
}
.split .picture-group {
  top: 24px;
  left: 580px;
  width: 336px;
}
.mirrored .text {
  top: 45px;
  left: 480px;
  width: 430px;
}
.mirrored .picture-group {
  left: 110px;
  width: 324px;
  background: #fff;
}

.talk .speaker {
  position: absolute;
  top: 118px;
  left: 80px;
  width: 250px;
  height: 250px;
}
.talk .bubble {
  position: absolute;
  top: 64px;
  left: 368px;
  display: flex;
  gap: 20px;
  align-items: center;
  justify-content: space-between;
  width: 544px;
  height: 240px;
  padding: 36px;
  border-radius: 40px;
  color: #fff;
  background: var(--deep);
}
.talk .bubble::before {
  content: '';
  position: absolute;
  top: 140px;
  left: -16px;
  width: 44px;
  height: 44px;
  rotate: 45deg;
  border-radius: 6px;
  background: var(--deep);
}
.talk h1 {
  font-size: 46px;
}
.talk .bubble .picture {
  flex: none;
  width: 128px;
  height: 128px;
}

.cards {
  display: flex;
  gap: 24px;
  justify-content: center;
  padding: 72px 56px 0;
}
.card {
  position: relative;
  display: grid;
  flex: 0 1 256px;
  grid-template-rows: 152px 1fr;
  place-items: center;
  height: 280px;
  padding: 28px 12px 10px;
  border-radius: 28px;
  color: var(--deep);
  background: var(--tint);
}
.card .picture {
  width: 152px;
  height: 152px;
}
.card p {
  font-size: 30px;
  font-weight: 700;
  line-height: 1.15;
  text-align: center;
  text-wrap: balance;
}
.card.pending {
  opacity: 0.3;
}
.sequence {
  gap: 48px;
}
.sequence .card + .card::before {
  content: '';
  position: absolute;
  top: 130px;
  left: -39px;
  width: 20px;
  height: 20px;
  rotate: 45deg;
  border: solid #ffdd8f;
  border-width: 6px 6px 0 0;
}
