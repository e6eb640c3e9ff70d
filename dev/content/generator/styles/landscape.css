.landscape {
  color: #23305a;
}
.landscape svg {
  position: absolute;
}
.landscape h1 {
  position: absolute;
  inset: 36px 110px auto;
  font-size: 48px;
  text-align: center;
}
.hills,
.sea {
  background: #dcf1f7;
}
.city {
  background: #fdebcf;
}
.room {
  background: #fbf0df;
}
.night {
  color: #fff;
  background: #242a66;
}
.underwater {
  color: #fff;
  background: #146f94;
}

.stage {
  position: absolute;
  inset: auto 0 172px;
  display: flex;
  gap: 48px;
  align-items: end;
  justify-content: center;
}
.stage .picture {
  width: 168px;
  height: 168px;
}
.stage .picture:nth-child(2),
.stage .person {
  width: 208px;
  height: 208px;
}
.stage img {
  object-position: bottom;
}
.stage .airborne {
  margin-bottom: 104px;
  width: 124px;
  height: 124px;
}
.stage .airborne:nth-child(2) {
  margin-bottom: 72px;
  width: 172px;
  height: 172px;
}
