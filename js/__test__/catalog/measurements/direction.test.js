import {MEASUREMENTS, measureCase} from '../../../catalog/measurements';
import {CLASS_I_CASE, shiftLandmark} from '../../fixtures/syntheticCases';

const SHIFTS = {forward: {forwardMm: 2}, back: {forwardMm: -2}, up: {upMm: 2}, down: {upMm: -2}};

// Each row is a change of anatomy, the landmark shift that produces it, and the measurements whose "high" text names it.
// prettier-ignore
const CHANGES = [
  ['the joint sits back', 'Ar', 'back', ['saddleAngle']],
  ['the joint sits forward', 'Po', 'forward', ['porionLocation']],
  ['the condyle sits back', 'CoP', 'back', ['sellaToE']],
  ['the cranial base is flat', 'Ba', 'back', ['nsBa']],
  ['the cranial base is steep', 'Ba', 'down', ['cranialDeflection']],
  ['the anterior cranial base is long', 'N', 'forward', ['anteriorCranialBaseLength', 'anteriorCranialLength']],
  ['the posterior cranial base is long', 'Ar', 'down', ['posteriorCranialBaseLength', 'cranialBaseToRamusRatio']],
  ['the maxilla lies forward', 'A', 'forward', ['sna', 'aToNasionPerpendicular', 'maxillaryDepth', 'maxillaryPosition']],
  ['the midface is long', 'A', 'forward', ['midfacialLength', 'maxillaryBaseLength']],
  ['the profile is convex', 'A', 'forward', ['convexityAngle', 'convexityDistance']],
  ['the maxilla is vertically long', 'A', 'down', ['maxillaryHeight']],
  ['the front of the maxilla lies forward', 'ANS', 'forward', ['ansToAnteriorArc', 'maxillaryLengthExcess', 'effectivePremaxillaLength']],
  ['the back of the maxilla lies forward', 'PNS', 'forward', ['pnsToCribriformLine']],
  ['the palate slopes down in front', 'ANS', 'down', ['palatalPlaneToSn', 'palatalPlaneDownwardTilt', 'nasionToSpPrime']],
  ['the palate slopes up in front', 'ANS', 'up', ['palatalPlaneUpwardTilt']],
  ['the jaws tend to Class II', 'B', 'back', ['anb', 'individualAnbDeviation', 'wits', 'aoToBo', 'abToMandibularPlane']],
  ['the jaws tend to Class III', 'B', 'forward', ['abPlaneAngle', 'betaAngle', 'apdi', 'bToBasalArc']],
  ['the jaws tend to Class III', 'D', 'forward', ['yenAngle', 'wAngle']],
  ['the mandible lies forward', 'B', 'forward', ['snb']],
  ['the symphysis lies forward', 'D', 'forward', ['snd']],
  ['the chin lies forward', 'Pog', 'forward', ['snPog', 'facialAngle', 'pogToNasionPerpendicular', 'pogToNb', 'sellaToL', 'pogToAnteriorArc']],
  ['the chin is weak', 'Pog', 'back', ['nordervalAngle', 'holdawayDifference']],
  ['the chin points forward', 'Pog', 'forward', ['facialAxisAngle', 'facialAxisDeviation']],
  ['the chin points forward', 'Gn', 'forward', ['facialAxisAngleAnatomicGn']],
  ['the chin points down and back', 'Gn', 'back', ['yAxisAngle']],
  ['the mandible is long', 'Gn', 'forward', ['mandibularLength', 'maxillomandibularDifferential']],
  ['the mandibular body is long', 'Me', 'forward', ['mandibularBodyLength', 'bodyToCranialBaseRatio']],
  ['the mandibular body is long', 'Pm', 'forward', ['corpusLength']],
  ['the mandibular body is long', 'Pog', 'forward', ['mandibularLengthExcess']],
  ['the ramus is upright', 'GoPost', 'back', ['articularAngle']],
  ['the ramus slopes forward', 'GoPost', 'forward', ['upperGonialAngle']],
  ['the ramus sits forward', 'R1', 'forward', ['ramusPosition']],
  ['the angle of the jaw lies forward', 'Go', 'forward', ['goToPosteriorArc']],
  ['the ramus is long', 'GoInf', 'down', ['ramusHeight', 'posteriorFacialHeight', 'gonionToCf', 'jarabakRatio', 'hornIndex']],
  ['the ramus is long', 'Go', 'down', ['posteriorVerticalBalance', 'faceHeightRatio']],
  ['the face is square and low-angled', 'GoInf', 'down', ['facialTaper', 'combinationFactor', 'odi']],
  ['the skeleton tends to a deep bite', 'Go', 'down', ['odiGoMe']],
  ['the mandible is square', 'Pm', 'up', ['mandibularArc']],
  ['the angle of the jaw is open', 'Me', 'down', ['gonialAngle', 'gonialAngleGoMe', 'lowerGonialAngle']],
  ['the mandible is steep', 'Gn', 'down', ['goGnToSn']],
  ['the mandible is steep', 'Me', 'down', ['goMeToSn', 'mandibularPlaneToSn', 'fma', 'fmaGoMe', 'bjorkSum', 'bjorkSumGoMe']],
  ['the jaws diverge', 'Me', 'down', ['basalPlaneAngle', 'basalPlaneAngleGoMe', 'planeAngleBalance', 'upperOcclusalPlaneToMandibularPlane']],
  ['the lower face is long', 'Me', 'down', ['anteriorFacialHeight', 'lowerAnteriorFacialHeight', 'palatalPlaneToMenton', 'lowerFaceHeightRatio', 'spPrimeToMenton', 'anteriorVerticalBalance']],
  ['the lower face is long', 'Pm', 'down', ['lowerFacialHeightAngle', 'totalFacialHeightAngle', 'occlusalPlaneToCorpusAxis']],
  ['the lower face is long', 'D', 'down', ['lowerFacialHeightToD']],
  ['the lower face is short', 'Me', 'up', ['hasundIndex']],
  ['the upper incisor is protruded', 'U1L', 'forward', ['u1ToNaDistance', 'u1ToAVertical']],
  ['the upper incisor is protruded', 'U1T', 'forward', ['u1TipToAPog', 'u1TipToAb', 'u1TipToFacialPlane', 'u1ToAnteriorArc', 'overjet']],
  ['the upper incisor is proclined', 'U1A', 'back', ['u1ToNaAngle', 'u1ToSn', 'u1ToPalatalPlane', 'u1ToAPogAngle', 'u1ToAbAngle', 'upperAxisBalance']],
  ['the lower incisor is protruded', 'L1L', 'forward', ['l1ToNbDistance', 'l1LabialToAPog']],
  ['the lower incisor is protruded', 'L1T', 'forward', ['l1TipToAPog', 'l1TipToAb', 'l1TipToFacialPlane']],
  ['the lower incisor is proclined', 'L1A', 'back', ['l1ToNbAngle', 'l1ToGoGn', 'impa', 'impaDeviation', 'l1ToOcclusalPlane', 'l1ToAPogAngle', 'l1ToAbAngle', 'lowerAxisBalance', 'ramusIncisorBalance']],
  ['the lower incisor is upright', 'L1T', 'back', ['fmia', 'interincisalAngle']],
  ['the lower incisor is over-erupted', 'L1T', 'up', ['l1Extrusion']],
  ['the bite is deep', 'U1T', 'down', ['overbite', 'overbiteKimPlane', 'u1TipToLowerOcclusalPlane']],
  ['the incisal guidance is steep', 'U1G', 'forward', ['anteriorGuidance', 'relativeAnteriorGuidance']],
  ['the canines tend to Class II', 'L3C', 'back', ['canineRelation']],
  ['the molars tend to Class II', 'L6D', 'back', ['molarRelation']],
  ['the upper molar stands distally', 'U6M', 'back', ['u6ToNa', 'anteriorBaseLength']],
  ['the upper molar stands mesially', 'U6M', 'forward', ['u6ToMidfacialArc']],
  ['the upper molar stands mesially', 'U6D', 'forward', ['u6ToPtv']],
  ['the lower molar stands distally', 'L6M', 'back', ['l6ToNb']],
  ['there is little room behind the molar', 'Tub', 'forward', ['anteriorBaseRatio']],
  ['the molars tip distally', 'U6A', 'forward', ['intermolarAngle']],
  ['the occlusal plane is steep', 'U6C', 'up', ['occlusalPlaneToSn', 'occlusalPlaneCant']],
  ['the occlusal plane is steep', 'L6DC', 'up', ['lowerOcclusalPlaneToAop']],
  ['the front of the occlusal plane is steep', 'U1T', 'down', ['anteriorOcclusalPlane']],
  ['the back of the occlusal plane is steep', 'U7C', 'up', ['posteriorOcclusalPlane']],
  ['the occlusal plane is flat', 'U6C', 'down', ['occlusalPlaneRatio']],
  ['the occlusal plane is high behind', 'L6C', 'up', ['occlusalPlaneToXi']],
  ['the occlusal plane is high behind', 'L6DC', 'up', ['lowerOcclusalPlaneToXi']],
  ['the occlusal plane is high in front', 'L1T', 'up', ['lipEmbrasureToLowerOcclusalPlane']],
  ['the curve of Spee is flat', 'L6DC', 'up', ['speeRadius']],
  ['the joint lies far above the occlusal plane', 'CoC', 'up', ['axisToLowerOcclusalPlane']],
  ['the upper lip is protrusive', 'Ls', 'forward', ['upperLipToSLine', 'upperLipToELine', 'upperLipCant', 'upperLipAngle', 'holdawayAngleToNb']],
  ['the lower lip is protrusive', 'Li', 'forward', ['lowerLipToSLine', 'lowerLipToELine']],
  ['the upper lip lies back', 'Ls', 'back', ['nasolabialAngle', 'extractionIndex']],
  ['the chin is strong', 'SoftPog', 'forward', ['zAngle']],
  ['the upper lip is long and hides the teeth', 'Sto', 'down', ['upperLipLength', 'lipEmbrasureToOcclusalPlane']],
  ['the head is raised and extended', 'N', 'up', ['nslOpt', 'nslCvt', 'nslVer']],
  ['the head is extended', 'ANS', 'up', ['nlOpt']],
  ['the head is flexed', 'C0', 'up', ['craniovertebralAngle', 'c0C1Space']],
  ['the head is flexed', 'C1i', 'up', ['c1C2Space']],
  ['the upper neck is more curved', 'C4lp', 'back', ['optCvt']],
  ['the neck leans back', 'C2tg', 'back', ['optHor', 'cvtHor']],
  ['the hyoid is low', 'H', 'down', ['hyoidTriangleHeight', 'mpH']],
  ['the hyoid lies forward', 'H', 'forward', ['c3H']],
  ['the mandible is long', 'RGn', 'forward', ['hRgn']],
  ['the upper airway is wide', 'PhUA', 'forward', ['upperPharynxWidth']],
  ['the tongue sits forward', 'PhLA', 'forward', ['lowerPharynxWidth']],
  ['C2 is hollowed', 'C2m', 'up', ['c2Concavity']],
  ['C3 is hollowed', 'C3m', 'up', ['c3Concavity']],
  ['C4 is hollowed', 'C4m', 'up', ['c4Concavity']],
  ['C3 is tall and rectangular', 'C3ua', 'up', ['c3ShapeRatio', 'c3TaperRatio']],
  ['C4 is tall and rectangular', 'C4ua', 'up', ['c4ShapeRatio', 'c4TaperRatio']],
];
const TYPED_IDS = ['condylarInclination', 'relativeCondylarInclination', 'disocclusionAngle'];

const rows = CHANGES.flatMap(([change, code, direction, ids]) => ids.map((id) => ({id, change, code, direction})));

it.each(rows)('$id rises when $change ($code $direction)', ({id, code, direction}) => {
  const shiftedCase = shiftLandmark(CLASS_I_CASE, code, SHIFTS[direction]);
  expect(measureCase(shiftedCase, [id])[id] - measureCase(CLASS_I_CASE, [id])[id]).toBeGreaterThan(0.01);
});

it.each(TYPED_IDS)('%s rises when the condylar path is steeper', (id) => {
  const measureAt = (condylarInclination) => measureCase({...CLASS_I_CASE, typedValues: {condylarInclination}})[id];
  expect(measureAt(50) - measureAt(45)).toBeCloseTo(5);
});

it('has a direction test for every measurement', () => {
  const testedIds = [...rows.map(({id}) => id), ...TYPED_IDS];
  expect(testedIds.sort()).toEqual(MEASUREMENTS.map(({id}) => id).sort());
});
